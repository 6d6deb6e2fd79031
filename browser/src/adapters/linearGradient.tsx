import { View } from 'react-native';
import type { ViewProps, ViewStyle } from 'react-native';

interface LinearGradientProps extends ViewProps {
  colors: string[];
}

/** Left to right only, which is all that the shimmer asks for. */
export default function LinearGradient({ colors, style }: LinearGradientProps) {
  const gradient = { backgroundImage: `linear-gradient(90deg, ${colors})` };
  return <View style={[style, gradient as ViewStyle]} />;
}
