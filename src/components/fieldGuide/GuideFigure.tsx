import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { AppText, COMPACT_MAX_FONT_SCALE } from '../ui/AppText';
import { Column, Row } from '../ui/Stack';

interface GuideFigureProps {
  source: number;
  aspectRatio: number;
  /** The accessible name. */
  description: string;
  /** Labels under equal columns of the picture. */
  labels?: readonly string[];
  caption?: string;
  maxWidth?: number;
}

export function GuideFigure({
  source,
  aspectRatio,
  description,
  labels,
  caption,
  maxWidth = 460,
}: GuideFigureProps): ReactElement {
  const { radii } = useTheme();
  return (
    <Column gap="tiny" style={{ width: '100%', maxWidth, alignSelf: 'center' }}>
      <View
        accessible
        role="img"
        aria-label={description}
        style={{ aspectRatio, borderRadius: radii.panel, overflow: 'hidden' }}
      >
        <Image source={source} style={{ width: '100%', height: '100%' }} />
      </View>
      {labels && (
        <Row gap="none" align="flex-start">
          {labels.map((label) => (
            <AppText
              key={label}
              variant="micro"
              color="mutedText"
              align="center"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={{ flex: 1 }}
            >
              {label}
            </AppText>
          ))}
        </Row>
      )}
      {caption && (
        <AppText variant="caption" color="mutedText" align="center">
          {caption}
        </AppText>
      )}
    </Column>
  );
}
