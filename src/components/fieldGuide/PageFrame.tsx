import type { ReactElement, ReactNode } from 'react';

import { useLayout } from '../../hooks/useLayout';
import type { GuidePage } from '../../types/fieldGuide';
import { GUIDE_PAGES } from '../../utils/fieldGuide/guidePages';
import { getSpecies } from '../../utils/simulation/species/speciesCatalog';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';

/** Aligns the icons, rather than their touch targets, with the page's corner. */
const TOOLBAR_STYLE = { marginTop: -10, marginRight: -10, marginBottom: -6 };

interface PageFrameProps {
  page: GuidePage;
  /** null opens the contents. */
  onOpenPage: (page: GuidePage | null) => void;
  children: ReactNode;
}

/** A sheet of paper with the page's title and the controls that turn it. */
export function PageFrame({ page, onOpenPage, children }: PageFrameProps): ReactElement {
  const pageIndex = GUIDE_PAGES.indexOf(page);
  const previousPage: GuidePage | null = GUIDE_PAGES[pageIndex - 1] ?? null;
  const nextPage: GuidePage | null = GUIDE_PAGES[pageIndex + 1] ?? null;
  const { isShort } = useLayout();
  const title = (
    <>
      <AppText role="heading" variant={isShort ? 'title' : 'display'}>
        {page.title}
      </AppText>
      {page.kind === 'species' && (
        <AppText variant="scientific" color="mutedText">
          {getSpecies(page.speciesId).scientificName}
        </AppText>
      )}
    </>
  );
  return (
    <Card variant="paper" gap={isShort ? 'small' : 'large'}>
      <Column gap="none">
        <Row gap="none" style={TOOLBAR_STYLE}>
          <Row fill wrap align="baseline">
            {isShort && title}
            <AppText variant="overline" color="mutedText">
              {page.overline}
            </AppText>
          </Row>
          <IconButton
            icon="chevron-left"
            label="Previous page"
            variant="plain"
            isDisabled={previousPage === null}
            onPress={() => onOpenPage(previousPage)}
          />
          <IconButton icon="format-list-bulleted" label="Contents" variant="plain" onPress={() => onOpenPage(null)} />
          <IconButton
            icon="chevron-right"
            label="Next page"
            variant="plain"
            isDisabled={nextPage === null}
            onPress={() => onOpenPage(nextPage)}
          />
        </Row>
        {!isShort && title}
      </Column>
      {children}
      <Button
        label={nextPage === null ? 'Back to contents' : `Next: ${nextPage.title}`}
        variant="secondary"
        onPress={() => onOpenPage(nextPage)}
      />
    </Card>
  );
}
