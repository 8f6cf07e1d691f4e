import { useId } from "react";
import { Defs, LinearGradient, Path, Stop } from "react-native-svg";

/** An SVG path filled with evenly spaced `stops`, top to bottom or corner to corner. */
export function GradientPath({ stops, isDiagonal = false, ...pathProps }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2={isDiagonal ? "1" : "0"} y2="1">
          {stops.map((color, index) => (
            <Stop key={color} offset={index / (stops.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Path fill={`url(#${gradientId})`} {...pathProps} />
    </>
  );
}
