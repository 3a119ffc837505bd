import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';

import type { FieldNote } from '../../../types/records';
import type { SceneLocation } from '../../../types/scene';
import { formatDayAndMonth } from '../../../utils/format/formatDate';
import { getDay } from '../../../utils/simulation/time/calendar';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Touchable } from '../../ui/Touchable';
import { NOTE_CATEGORY_STYLES } from './noteCategories';

interface NoteRowProps {
  note: FieldNote;
  onShowLocation: (location: SceneLocation) => void;
}

// A no-break space keeps a figure and its unit on one line.
const SPACE_BEFORE_UNIT = /(\d) (?=(?:[mc]?m|m?g|°C)\b)/g;

export const NoteRow = memo(function NoteRow({ note, onShowLocation }: NoteRowProps): ReactElement {
  const { label, icon, color } = NOTE_CATEGORY_STYLES[note.category];
  const { location } = note;
  const details = [formatDayAndMonth(getDay(note.tick)), label, ...(note.isPlayerAction ? ['You'] : [])];
  const content = (
    <Content align="flex-start">
      <IconDisc>
        <Icon name={icon} size={18} color={color} />
      </IconDisc>
      <Column gap="none" fill>
        <AppText>{note.text.replace(SPACE_BEFORE_UNIT, '$1\u00A0')}</AppText>
        <AppText variant="caption" color="mutedText">
          {details.join(' · ')}
        </AppText>
      </Column>
      {location && (
        <LocationIcon>
          <Icon name="map-marker-outline" size={18} color="mutedText" />
        </LocationIcon>
      )}
    </Content>
  );
  if (!location) return <View accessible>{content}</View>;
  return (
    <Touchable accessibilityHint="Shows where it happened" onPress={() => onShowLocation(location)}>
      {content}
    </Touchable>
  );
});

const Content = styled(Row)`
  padding: ${({ theme }) => theme.spacing.small}px 0;
`;

const IconDisc = styled.View`
  padding: 8px;
  border-radius: 17px;
  background-color: ${({ theme }) => theme.colors.inset};
`;

const LocationIcon = styled.View`
  align-self: center;
`;
