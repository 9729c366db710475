import {
  useImperativeHandle,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';

export { ScrollView as BottomSheetScrollView, View as BottomSheetBackdrop } from 'react-native';
export { Fragment as BottomSheetModalProvider } from 'react';

type ModalProps = PropsWithChildren<{ ref: Ref<{ present(): void; dismiss(): void }> }>;

/** Unlike the library's own mock, shows its content only while presented. */
export function BottomSheetModal({ ref, children }: ModalProps): ReactNode {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? children : null;
}
