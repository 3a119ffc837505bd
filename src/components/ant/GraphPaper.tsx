import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const PAPER_COLORS = ['#FFF9EA', '#F4E8CC', '#DECAA2'] as const;
const LINE_COLOR = '#7A6238';
const LINES_PER_MAJOR_LINE = 5;

interface GraphPaperProps {
  size: number;
  /** The distance between lines. */
  pitch: number;
}

/** Fills a square parent. */
export function GraphPaper({ size, pitch }: GraphPaperProps): ReactElement {
  const halfLineCount = Math.floor(size / 2 / pitch);
  const lineNumbers = Array.from({ length: 2 * halfLineCount + 1 }, (_, index) => index - halfLineCount);
  return (
    <LinearGradient
      colors={PAPER_COLORS}
      start={{ x: 0.3, y: 0.2 }}
      end={{ x: 0.9, y: 1 }}
      style={StyleSheet.absoluteFill}
    >
      {lineNumbers.flatMap((lineNumber) => {
        const offset = size / 2 + lineNumber * pitch;
        const opacity = lineNumber % LINES_PER_MAJOR_LINE === 0 ? 0.24 : 0.1;
        const lineStyle = { position: 'absolute', backgroundColor: LINE_COLOR, opacity } as const;
        return [
          <View key={`column ${lineNumber}`} style={[lineStyle, { left: offset, width: 1, height: size }]} />,
          <View key={`row ${lineNumber}`} style={[lineStyle, { top: offset, width: size, height: 1 }]} />,
        ];
      })}
    </LinearGradient>
  );
}
