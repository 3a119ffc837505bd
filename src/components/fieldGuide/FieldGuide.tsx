import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { GuidePage } from '../../types/fieldGuide';
import type { SpeciesId } from '../../types/species';
import { GUIDE_PAGES } from '../../utils/fieldGuide/guidePages';
import { AnatomyPage } from './AnatomyPage';
import { ChapterPage } from './ChapterPage';
import { GuideContents } from './GuideContents';
import { PageFrame } from './PageFrame';
import { SpeciesPage } from './SpeciesPage';

/** A chapter is one column of prose, whose lines must stay short enough to read. */
const MAX_CHAPTER_WIDTH = 620;
const DEFAULT_ANATOMY_SPECIES_ID = 'wood';

interface FieldGuideProps {
  /** Opens this species' page instead of the contents. */
  initialSpeciesId?: SpeciesId;
}

export function FieldGuide({ initialSpeciesId }: FieldGuideProps): ReactElement {
  const { spacing } = useTheme();
  const [openPage, setOpenPage] = useState<GuidePage | null>(
    () => GUIDE_PAGES.find((page) => page.kind === 'species' && page.speciesId === initialSpeciesId) ?? null,
  );

  function renderPageBody(page: GuidePage): ReactElement {
    switch (page.kind) {
      case 'species':
        return <SpeciesPage speciesId={page.speciesId} />;
      case 'chapter':
        return <ChapterPage chapter={page.chapter} />;
      case 'anatomy':
        return <AnatomyPage initialSpeciesId={initialSpeciesId ?? DEFAULT_ANATOMY_SPECIES_ID} />;
    }
  }

  // The key returns the scroll position to the top of each page.
  return (
    <ScrollView
      key={openPage?.title}
      contentContainerStyle={{
        width: '100%',
        maxWidth: openPage?.kind === 'chapter' ? MAX_CHAPTER_WIDTH : undefined,
        alignSelf: 'center',
        padding: spacing.large,
        paddingTop: spacing.tiny,
      }}
    >
      {openPage === null ? (
        <GuideContents onOpenPage={setOpenPage} />
      ) : (
        <PageFrame page={openPage} onOpenPage={setOpenPage}>
          {renderPageBody(openPage)}
        </PageFrame>
      )}
    </ScrollView>
  );
}
