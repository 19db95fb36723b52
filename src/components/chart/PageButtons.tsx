import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/shared/controls/Buttons';
import { AGAIN, type Caption } from '@/services/text/dotsText';

export interface PageProps {
  caption: Caption;
  sieving: boolean;
  onNext: () => void;
  /** Given for a tapped composite. */
  onSplit?: () => void;
}

type PageButtonProps = PageProps & { style: StyleProp<ViewStyle> };

export function NextPageButton({
  caption: { next },
  sieving,
  onNext,
  style,
}: PageButtonProps): ReactNode {
  const testID = sieving ? 'sieve-next' : 'next-pair';
  return (
    next && (
      <Button
        key={testID}
        testID={testID}
        nextToDo
        label={next}
        look={next === AGAIN ? 'quiet' : 'main'}
        compact
        onPress={onNext}
        style={style}
      />
    )
  );
}

const isLastPage = ({ next = AGAIN }: Caption): boolean => next === AGAIN;

/** It is the main button once the number has no new page to show. */
export function SplitButton({ caption, onSplit, style }: PageButtonProps): ReactNode {
  return (
    onSplit && (
      <Button
        testID="split-it"
        label={`Split ${caption.dots.count}`}
        look={isLastPage(caption) ? 'main' : 'quiet'}
        compact
        onPress={onSplit}
        style={style}
      />
    )
  );
}

/** A last page asks for a tap on the chart, which the dialog covers. Two buttons are the most. */
export function BackToChartButton({
  caption,
  onSplit,
  onClose,
  style,
}: PageButtonProps & { onClose: () => void }): ReactNode {
  return (
    isLastPage(caption) &&
    !(onSplit && caption.next) && (
      <Button
        testID="back-to-chart"
        label="Back to chart"
        look={onSplit ? 'quiet' : 'main'}
        compact
        onPress={onClose}
        style={style}
      />
    )
  );
}
