import { useState } from 'react';
import { FAB_HEIGHT, SetFabCountContext } from '../components/MainFab';
import MessageBar from '../components/MessageBar';
import { TAB_BAR_HEIGHT } from '../utils/theme';

/** Shows the snackbar over the stack's screens, clear of the tab bar and the FAB. */
export default function MessageLayout({ state, children }) {
  const [fabCount, setFabCount] = useState(0);
  const hasTabBar = state.routes[state.index].name === 'Tabs';
  const bottomOffset =
    (hasTabBar ? TAB_BAR_HEIGHT : 0) + (fabCount > 0 ? FAB_HEIGHT : 0);
  return (
    <SetFabCountContext value={setFabCount}>
      {children}
      <MessageBar bottomOffset={bottomOffset} />
    </SetFabCountContext>
  );
}
