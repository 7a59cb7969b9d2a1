import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetFlatList,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  BackHandler,
  type FlatListProps,
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, spacing } from '../theme';
import { ConfirmPrompt } from './ConfirmPrompt';
import { registerOpenSheet } from './openSheets';
import { IsInSheetContext } from './surface';
import { hideToast } from './toast';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useFocusedFieldScroll } from './useFocusedFieldScroll';

const ANIMATION_CONFIG = { duration: 220 };

const SetHasDraftContext = createContext<(hasDraft: boolean) => void>(() => {});

/** Makes the enclosing Sheet ask before it closes while `hasDraft` is true. */
export function useDiscardGuard(hasDraft: boolean): void {
  const setHasDraft = use(SetHasDraftContext);
  useEffect(() => {
    setHasDraft(hasDraft);
    return () => setHasDraft(false);
  }, [hasDraft, setHasDraft]);
}

// The library's own background is an adjustable control for screen readers.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background]} />;
}

export interface SheetProps<Row> {
  /** The dialog's name for screen readers. */
  label: string;
  onClose: () => void;
  /**
   * Rendered through a portal, one render later. Keep an input's state in a component inside the
   * sheet, or its cursor jumps.
   */
  children: ReactNode;
  /** Virtualized rows below `children`. */
  list?: Pick<FlatListProps<Row>, 'data' | 'renderItem' | 'initialNumToRender'>;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet<Row>({ label, onClose, children, list }: SheetProps<Row>): ReactNode {
  const modal = useRef<BottomSheetModal>(null);
  const scrollView = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);
  const scrollToFocusedField = useFocusedFieldScroll(scrollView, content);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [hasDraft, setHasDraft] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useAnnouncement(label);

  const requestClose = (): void => {
    Keyboard.dismiss();
    if (hasDraft) setIsConfirmingDiscard(!isConfirmingDiscard);
    else onClose();
  };
  // The library remounts the backdrop when its component changes identity.
  const latestRequestClose = useRef(requestClose);
  useEffect(() => {
    latestRequestClose.current = requestClose;
  });

  useEffect(() => {
    // The sheet would open behind a keyboard that belongs to the screen.
    Keyboard.dismiss();
    modal.current?.present();
    // An earlier toast would cover the sheet's main button.
    hideToast();
    const unregister = registerOpenSheet();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      latestRequestClose.current();
      return true;
    });
    return () => {
      unregister();
      subscription.remove();
    };
  }, []);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.65}
        pressBehavior={0}
        onPress={() => latestRequestClose.current()}
      />
    ),
    [],
  );

  const dialogProps = {
    role: 'dialog',
    'aria-label': label,
    onAccessibilityEscape: requestClose,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: spacing.lg,
      paddingBottom: insets.bottom + spacing.md,
    },
  } as const;
  const body = (
    <View ref={content} collapsable={false}>
      <Touchable
        aria-label="Close"
        hitSlop={spacing.md}
        onPress={requestClose}
        style={styles.handle}
      >
        <View style={styles.handleBar} />
      </Touchable>

      <SetHasDraftContext value={setHasDraft}>
        <View style={isConfirmingDiscard ? styles.hidden : styles.content}>{children}</View>
      </SetHasDraftContext>
      {isConfirmingDiscard && (
        <ConfirmPrompt
          destructive
          title="Discard what you typed?"
          detail="It hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </View>
  );

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top}
      maxDynamicContentSize={height - insets.top - spacing.xl}
      enablePanDownToClose={!hasDraft}
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      // Edge-to-edge Android does not resize the window, so the sheet must move by itself.
      android_keyboardInputMode="adjustPan"
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={renderBackdrop}
      handleComponent={null}
      backgroundComponent={SheetBackground}
      // Also called after an unmount, when `onClose` may belong to the next sheet.
      onDismiss={() => modal.current && onClose()}
    >
      <IsInSheetContext value>
        {list ? (
          <BottomSheetFlatList {...dialogProps} {...list} ListHeaderComponent={body} />
        ) : (
          <BottomSheetScrollView
            {...dialogProps}
            ref={scrollView}
            onLayout={scrollToFocusedField}
            onContentSizeChange={scrollToFocusedField}
          >
            {body}
          </BottomSheetScrollView>
        )}
      </IsInSheetContext>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.rowPadding,
    paddingBottom: spacing.lg,
  },
  handleBar: {
    width: 38,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.tertiary,
    opacity: 0.5,
  },
  content: { gap: spacing.md },
  hidden: { display: 'none' },
});
