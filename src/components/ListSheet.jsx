import { Fragment } from 'react';
import CardList from './CardList';
import Sheet from './Sheet';

const MAX_FITTED_ITEM_COUNT = 8;

/** A sheet that fits a few items, and fills the screen with a FlashList for more. */
export default function ListSheet({ items, renderItem, ...sheetProps }) {
  const isLong = items.length > MAX_FITTED_ITEM_COUNT;
  return (
    <Sheet isFullHeight={isLong} visible {...sheetProps}>
      {isLong ? (
        <CardList
          data={items}
          renderItem={({ item, index }) => renderItem(item, index)}
        />
      ) : (
        items.map((item, index) => (
          <Fragment key={index}>{renderItem(item, index)}</Fragment>
        ))
      )}
    </Sheet>
  );
}
