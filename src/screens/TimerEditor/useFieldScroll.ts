import { useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import type { ValidatedField } from '../../domain/editing/timerFields';

/**
 * Keeps the focused field and its error in view when the keyboard opens, the
 * field grows or the error appears.
 */
export function useFieldScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldViews = useRef<Partial<Record<ValidatedField, View | null>>>({});
  const focusedField = useRef<ValidatedField | null>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  /** A range taller than the viewport shows its bottom, where the error is. */
  function scrollToRange(top: number, bottom: number) {
    const { offset, height } = viewport.current;
    const y = Math.max(bottom - height, Math.min(offset, top));
    if (height > 0 && y !== offset) {
      scrollRef.current?.scrollTo({ y, animated: false });
    }
  }

  function scrollToFocusedField() {
    if (focusedField.current === null || contentRef.current === null) {
      return;
    }
    fieldViews.current[focusedField.current]?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) =>
        scrollToRange(top - spacing.sm, top + height + spacing.sm),
    );
  }

  const scrollHandlers: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }) {
      viewport.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      viewport.current.height = nativeEvent.layout.height;
      scrollToFocusedField();
    },
  };

  return {
    contentRef,
    scrollViewProps: { ...scrollHandlers, ref: scrollRef },
    setFocusedField(field: ValidatedField | null) {
      focusedField.current = field;
      scrollToFocusedField();
    },
    getFieldViewProps: (field: ValidatedField) => ({
      ref(view: View | null) {
        fieldViews.current[field] = view;
      },
      onLayout() {
        if (field === focusedField.current) {
          scrollToFocusedField();
        }
      },
    }),
  };
}

export type FieldScroll = ReturnType<typeof useFieldScroll>;
