import { type ReactElement, useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import {
  OptionSheet,
  type SheetOption,
} from '../../../components/overlay/OptionSheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { NEEDS_CONNECTION } from '../services/actionFailures';

interface SitemapMenuProps {
  title: string;
  fileUrl: string;
  /** False for a child of an index, which cannot be submitted or deleted. */
  isSubmitted: boolean;
  onRecount: () => void;
  onResubmit: () => void;
  onDelete: () => void;
}

export function SitemapMenu({
  title,
  fileUrl,
  isSubmitted,
  onRecount,
  onResubmit,
  onDelete,
}: SitemapMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const openUrl = useOpenUrl();
  const availability = useIsOnline()
    ? {}
    : { isDisabled: true, description: NEEDS_CONNECTION };
  const readOptions: SheetOption<() => void>[] = [
    {
      label: 'Count again',
      icon: 'refresh',
      value: onRecount,
      ...availability,
    },
    {
      label: 'Open the file',
      icon: 'open-in-new',
      value: () => openUrl(fileUrl),
    },
  ];
  const writeOptions: SheetOption<() => void>[] = [
    {
      label: 'Submit again',
      icon: 'upload-outline',
      value: onResubmit,
      ...availability,
    },
    {
      label: 'Delete sitemap',
      icon: 'trash-can-outline',
      isDestructive: true,
      value: onDelete,
      ...availability,
    },
  ];
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label="Sitemap actions"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={isSubmitted ? [...readOptions, ...writeOptions] : readOptions}
        onSelect={runAction => runAction()}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
