import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Panel from '../components/Panel';
import Row from '../components/Row';
import OutcomeChip from '../components/rules/OutcomeChip';
import { getListName } from '../components/rules/pickerOptions';
import ServiceSheet from '../components/rules/ServiceSheet';
import Screen from '../components/Screen';
import SearchableList from '../components/SearchableList';
import SectionTitle from '../components/SectionTitle';
import {
  isBundledListId,
  SERVICE_CATEGORIES,
  SERVICES,
} from '../formats/bundledLists';
import { selectRules } from '../store/selectors';

/** @returns the matching services, each category led by a heading and its own list */
function listServiceItems(t, query) {
  return SERVICE_CATEGORIES.flatMap(category => {
    const categoryList = {
      id: category,
      name: getListName(t, category),
      icon: 'select-all',
    };
    const matches = [
      categoryList,
      ...SERVICES.filter(service => service.category === category),
    ].filter(
      ({ id, name }) =>
        isBundledListId(id) && `${id}\n${name}`.toLowerCase().includes(query),
    );
    return matches.length > 0
      ? [{ id: `heading:${category}`, category, isHeading: true }, ...matches]
      : [];
  });
}

export default function ServicesScreen() {
  const { t } = useTranslation();
  const rules = useSelector(selectRules);
  const [openedService, setOpenedService] = useState(null);

  function findServiceRule(service) {
    return rules.find(
      rule => rule.matchType === 'ruleSet' && rule.value === service.id,
    );
  }

  function renderItem({ item }) {
    if (item.isHeading) {
      return (
        <SectionTitle title={t(`rules.services.categories.${item.category}`)} />
      );
    }
    const rule = findServiceRule(item);
    return (
      <Panel>
        <Row
          icon={item.icon}
          onPress={() => setOpenedService(item)}
          subtitle={!rule && t('rules.services.automatic')}
          title={item.name}>
          {rule && <OutcomeChip rule={rule} />}
        </Row>
      </Panel>
    );
  }

  return (
    <Screen title={t('rules.services.title')}>
      <SearchableList
        findItems={query => listServiceItems(t, query)}
        getItemType={item => (item.isHeading ? 'heading' : 'service')}
        keyExtractor={item => item.id}
        renderItem={renderItem}
        searchLabel={t('rules.services.search')}
      />
      {openedService && (
        <ServiceSheet
          onDismiss={() => setOpenedService(null)}
          rule={findServiceRule(openedService)}
          service={openedService}
        />
      )}
    </Screen>
  );
}
