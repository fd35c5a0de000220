import type { ComponentProps } from 'react';

import type { LibraryItem } from '../../../api/generated';
import { ListRow } from '../../../components';
import { ContentCover } from '../../media/shared/ContentCover';
import { describeContent, describeEquipment } from './contentLabels';

interface ContentRowProps extends Pick<ComponentProps<typeof ListRow>, 'onPress' | 'trailing' | 'control'> {
  item: LibraryItem;
}

export function ContentRow({ item, ...rowProps }: ContentRowProps) {
  const equipmentLine = item.type === 'workout' ? `\n${describeEquipment(item.equipment)}` : '';
  return (
    <ListRow
      title={item.title}
      subtitle={describeContent(item) + equipmentLine}
      leading={<ContentCover item={item} height={64} />}
      {...rowProps}
    />
  );
}
