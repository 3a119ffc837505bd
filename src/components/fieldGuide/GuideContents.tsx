import type { ReactElement } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import styled from 'styled-components/native';

import type { GuidePage } from '../../types/fieldGuide';
import { GUIDE_PAGES } from '../../utils/fieldGuide/guidePages';
import { WORKER_IMAGES } from '../ant/antImages';
import { Columns } from '../layout/Columns';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

const PORTRAIT_STYLE = { width: 72, height: 72 };
const TILE_MIN_WIDTH = 78;

interface GuideContentsProps {
  onOpenPage: (page: GuidePage) => void;
}

export function GuideContents({ onOpenPage }: GuideContentsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const speciesPages = GUIDE_PAGES.filter((page) => page.kind === 'species');
  const otherPages = GUIDE_PAGES.filter((page) => page.kind !== 'species');
  const speciesSection = (
    <>
      <AppText role="heading" variant="title">
        The six species
      </AppText>
      <Row wrap gap="small" align="stretch">
        {speciesPages.map((page) => (
          <SpeciesTile
            key={page.title}
            style={{ minWidth: TILE_MIN_WIDTH * fontScale }}
            aria-label={page.title}
            onPress={() => onOpenPage(page)}
          >
            <Image source={WORKER_IMAGES[page.speciesId]} style={PORTRAIT_STYLE} />
            <AppText variant="captionStrong" align="center">
              {page.title.replace(/ ant$/, '')}
            </AppText>
          </SpeciesTile>
        ))}
      </Row>
    </>
  );
  const chapterSection = (
    <>
      {' '}
      <AppText role="heading" variant="title">
        Colony life
      </AppText>
      <View>
        {otherPages.map((page) => (
          <View key={page.title}>
            <Divider />
            <PageLink aria-label={page.title} onPress={() => onOpenPage(page)}>
              <Column fill gap="none">
                <AppText variant="heading">{page.title}</AppText>
                <AppText variant="caption" color="mutedText">
                  {page.kind === 'chapter' ? page.chapter.summary : 'Tap your way from head to gaster'}
                </AppText>
              </Column>
              <Icon name="chevron-right" color="mutedText" />
            </PageLink>
          </View>
        ))}
      </View>
    </>
  );
  return (
    <Card variant="paper">
      <Columns first={speciesSection} second={chapterSection} />
    </Card>
  );
}

const SpeciesTile = styled(Touchable)`
  flex-grow: 1;
  flex-basis: 30%;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.tiny}px;
  padding: ${({ theme }) => `${theme.spacing.small}px ${theme.spacing.tiny}px`};
  border-radius: ${({ theme }) => theme.radii.panel}px;
  background-color: ${({ theme }) => theme.colors.inset};
`;

const PageLink = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  padding: 10px 0;
`;
