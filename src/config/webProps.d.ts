import 'react-native';

// Props that react-native-web passes to the page and phones ignore.
declare module 'react-native' {
  interface AccessibilityProps {
    'aria-describedby'?: string;
    'aria-invalid'?: boolean;
    'aria-level'?: number;
    dataSet?: Record<string, string | number | boolean>;
  }
  interface ViewProps {
    onMouseDown?(event: MouseEvent): void;
  }
}
