import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, ReactNode } from 'react';
import type { StackOverrides } from '../src/navigation/ScreenNavigator';

const wrapperStyle: CSSProperties = { display: 'contents' };

/** A covered screen takes no keyboard focus, as in a native stack. */
function InertWhenCovered({ children }: { children: ReactNode }) {
  return (
    <div inert={!useIsFocused()} style={wrapperStyle}>
      {children}
    </div>
  );
}

export const browserStackOverrides: StackOverrides = {
  // A normal push hides the list with `display: none`, which makes it mount
  // every card and lose its scroll position.
  screenOptions: { presentation: 'transparentModal', title: 'Meanwhile' },
  screenLayout: ({ children }) => (
    <InertWhenCovered>{children}</InertWhenCovered>
  ),
};
