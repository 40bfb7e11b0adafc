import { type ReactElement, useState } from 'react';
import { AppIcon } from '../../../components/AppIcon';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import {
  OptionSheet,
  type SheetOption,
} from '../../../components/overlay/OptionSheet';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import type { ReportLink } from '../../../types';
import { useLinkSharing } from '../viewmodel/useLinkSharing';

interface LinkRowProps {
  link: ReportLink;
  onRevoke: () => void;
}

export function LinkRow({ link, onRevoke }: LinkRowProps): ReactElement {
  const { formatDateTime } = useTimeFormatter();
  const shareLink = useLinkSharing();
  const openUrl = useOpenUrl();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const actions: SheetOption<() => void>[] = [
    {
      label: 'Share again',
      icon: 'export-variant',
      value: () => shareLink(link),
    },
    {
      label: 'Open in browser',
      icon: 'open-in-new',
      value: () => openUrl(link.url),
    },
    {
      label: 'Revoke link',
      icon: 'link-variant-off',
      isDestructive: true,
      value: onRevoke,
    },
  ];
  const expiry = formatDateTime(Date.parse(link.expiresAt));
  return (
    <>
      <ListRow
        leading={<Avatar name={link.propertyName} />}
        title={link.propertyName}
        subtitle={`${link.periodLabel}\nWorks until ${expiry}`}
        trailing={<AppIcon name="dots-vertical" />}
        hasChevron={false}
        onPress={() => setIsMenuVisible(true)}
      />
      <OptionSheet
        isVisible={isMenuVisible}
        title={link.propertyName}
        options={actions}
        onSelect={runAction => runAction()}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
