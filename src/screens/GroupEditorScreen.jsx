import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSelector } from 'react-redux';
import CardList from '../components/CardList';
import EditorScreen from '../components/EditorScreen';
import MainFab from '../components/MainFab';
import NoticeCard from '../components/NoticeCard';
import SectionTitle from '../components/SectionTitle';
import GroupFields from '../components/servers/GroupFields';
import {
  createGroupFormSchema,
  toGroupFormValues,
} from '../components/servers/groupForm';
import MemberPickerSheet from '../components/servers/MemberPickerSheet';
import MemberRow from '../components/servers/MemberRow';
import useTargets from '../components/servers/useTargets';
import useRunThunk from '../hooks/useRunThunk';
import useSetting from '../hooks/useSetting';
import { saveGroup } from '../store/groups';
import { selectGroups } from '../store/selectors';
import { MAX_GROUP_DEPTH } from '../utils/limits';
import { SPACING } from '../utils/theme';

/** Keeps the focused field of the list's header, and its error, above the keyboard. */
function renderScrollView(scrollProps) {
  return <KeyboardAwareScrollView bottomOffset={64} {...scrollProps} />;
}

export default function GroupEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const groupId = route.params?.groupId ?? null;
  const groups = useSelector(selectGroups);
  const [testUrl] = useSetting('testUrl');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useForm({
    defaultValues: toGroupFormValues(
      groups.find(({ id }) => id === groupId) ?? { testUrl },
    ),
    resolver: zodResolver(createGroupFormSchema(groupId, groups)),
  });
  const { field: membersField, fieldState: membersState } = useController({
    control: form.control,
    name: 'memberIds',
  });
  const members = useTargets(membersField.value);

  function getOtherMemberIds(member) {
    return members.map(({ id }) => id).filter(id => id !== member.id);
  }

  function moveMember(member, index) {
    const memberIds = getOtherMemberIds(member);
    memberIds.splice(index, 0, member.id);
    membersField.onChange(memberIds);
  }

  async function saveValues(values) {
    if (await runThunk(saveGroup(groupId, values))) {
      navigation.goBack();
    }
  }

  const header = (
    <View style={styles.header}>
      <GroupFields control={form.control} />
      <SectionTitle
        title={t('servers.groupEditor.members', { count: members.length })}
      />
      {membersState.error ? (
        <NoticeCard
          message={t(membersState.error.message, { depth: MAX_GROUP_DEPTH })}
          tone="error"
        />
      ) : (
        members.length === 0 && (
          <NoticeCard message={t('servers.groupEditor.noMembers')} />
        )
      )}
    </View>
  );

  return (
    <EditorScreen
      form={form}
      onSave={saveValues}
      title={t(
        groupId
          ? 'servers.groupEditor.editTitle'
          : 'servers.groupEditor.addTitle',
      )}>
      <CardList
        data={members}
        hasFab
        keyExtractor={member => member.id}
        ListHeaderComponent={header}
        renderItem={({ item: member, index }) => (
          <MemberRow
            index={index}
            isLast={index === members.length - 1}
            member={member}
            onMove={newIndex => moveMember(member, newIndex)}
            onRemove={() => membersField.onChange(getOtherMemberIds(member))}
          />
        )}
        renderScrollComponent={renderScrollView}
      />
      <MainFab
        icon="playlist-plus"
        label={t('servers.groupEditor.chooseMembers')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <MemberPickerSheet
          groupId={groupId}
          memberIds={membersField.value}
          onChange={membersField.onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.medium, paddingBottom: SPACING.medium },
});
