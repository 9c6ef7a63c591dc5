import type { PropsWithChildren } from 'react';
import type { IconName } from '../../theme/icons';
import type { ColorName } from '../../theme/tokens';
import { Icon, IconTile } from './Icon';
import { FlexColumn, Row } from './layout';

interface ListRowProps {
  icon: IconName;
  color?: ColorName;
  hasChevron?: boolean;
}

/** An icon tile, the row's text, and a chevron when the row opens another screen. */
export function ListRow({
  icon,
  color,
  hasChevron = false,
  children,
}: PropsWithChildren<ListRowProps>) {
  return (
    <Row $gap={12}>
      <IconTile name={icon} color={color} />
      <FlexColumn>{children}</FlexColumn>
      {hasChevron && <Icon name="chevron-right" color="mutedText" size={12} />}
    </Row>
  );
}
