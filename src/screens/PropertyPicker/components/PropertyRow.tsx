import type { ReactElement } from 'react';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useDeferredAction } from '../../../hooks/useDeferredAction';
import { useDependencies } from '../../../hooks/useDependencies';
import { useTextWidth } from '../../../hooks/useTextWidth';
import type { Day } from '../../../services/dates/days';
import type { PropertyOverview } from '../services/pickerItems';
import { describeOverview, hasOwnFailure } from '../services/propertyLabels';
import type { PropertyActions } from '../viewmodel/usePropertyActions';
import { PropertyFigures } from './PropertyFigures';

/** Below this window width at a font scale of 1, the name needs the avatar's space. */
const MIN_WIDTH_FOR_AVATAR = 360;

interface PropertyRowProps {
  overview: PropertyOverview;
  periodEndDate: Day | undefined;
  isEditingPins: boolean;
  actions: PropertyActions;
}

export function PropertyRow({
  overview,
  periodEndDate,
  isEditingPins,
  actions,
}: PropertyRowProps): ReactElement {
  const { locale } = useDependencies();
  const { textWidth } = useTextWidth();
  const {
    property: { name },
    isActive,
    isPinned,
  } = overview;
  const { subtitle, spokenText } = describeOverview(
    overview,
    periodEndDate,
    locale,
  );
  const togglePin = (): void => actions.togglePin(overview);
  const selection = useDeferredAction(actions.selectProperty);
  const selectProperty = (): void => selection.requestAction(overview);

  const action = isEditingPins ? (
    <IconButton
      icon={isPinned ? 'pin' : 'pin-outline'}
      label={`${isPinned ? 'Unpin' : 'Pin'} ${name}`}
      size={22}
      color={isPinned ? 'accent' : 'secondary'}
      onPress={togglePin}
    />
  ) : (
    hasOwnFailure(overview) && (
      <IconButton
        icon="refresh"
        label={`Retry ${name}`}
        size={22}
        color="accent"
        onPress={() => actions.retryUpdate(overview)}
      />
    )
  );

  return (
    <ListRow
      title={name}
      titleColor={isActive ? 'accent' : 'primary'}
      titleLineCount={1}
      titleEllipsizeMode="middle"
      subtitle={subtitle}
      accessibilityLabel={spokenText}
      leading={textWidth >= MIN_WIDTH_FOR_AVATAR && <Avatar name={name} />}
      trailing={<PropertyFigures overview={overview} hasSparkline={!action} />}
      action={action}
      hasChevron={false}
      isDisabled={selection.isRequested}
      onPress={isEditingPins ? togglePin : selectProperty}
      onLongPress={togglePin}
    />
  );
}
