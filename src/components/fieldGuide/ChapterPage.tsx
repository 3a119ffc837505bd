import { Fragment, type ReactElement } from 'react';

import type { Chapter } from '../../types/fieldGuide';
import { CHAPTER_FIGURE_HEIGHTS, FIGURE_WIDTH } from '../../utils/fieldGuide/figureSizes';
import { GuideFigure } from './GuideFigure';
import { CHAPTER_FIGURES } from './guideImages';
import { SimplificationNote, TextSection } from './GuideText';

export function ChapterPage({ chapter }: { chapter: Chapter }): ReactElement {
  return (
    <>
      {chapter.sections.map(({ heading, text, figure }) => (
        <Fragment key={heading}>
          <TextSection heading={heading} text={text} />
          {figure && (
            <GuideFigure
              source={CHAPTER_FIGURES[figure.id]}
              aspectRatio={FIGURE_WIDTH / CHAPTER_FIGURE_HEIGHTS[figure.id]}
              description={figure.description}
              labels={figure.labels}
              caption={figure.caption}
            />
          )}
        </Fragment>
      ))}
      <SimplificationNote text={chapter.simplifications} />
    </>
  );
}
