import { Fragment } from 'react';

/** Renders every row. The real FlashList renders none without native layout. */
export function FakeFlashList({ data, keyExtractor, renderItem }) {
  return data.map((item, index) => (
    <Fragment key={keyExtractor(item)}>{renderItem({ item, index })}</Fragment>
  ));
}
