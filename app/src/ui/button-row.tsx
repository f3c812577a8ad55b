import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from './layout';

/** Buttons share one line, and wrap when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Inline wrap>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </Inline>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, maxWidth: '100%' } });
