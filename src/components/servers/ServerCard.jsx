import { memo } from 'react';
import { describeServer } from '../targetLabels';
import LatencyLabel from './LatencyLabel';
import ServerWarnings from './ServerWarnings';
import TargetCard from './TargetCard';

function ServerCard({ server, onOpenActions }) {
  return (
    <TargetCard
      onOpenActions={onOpenActions}
      subtitle={describeServer(server)}
      target={server}
      trailing={<LatencyLabel serverId={server.id} />}>
      <ServerWarnings server={server} />
    </TargetCard>
  );
}

export default memo(ServerCard);
