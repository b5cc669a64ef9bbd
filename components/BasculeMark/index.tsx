import Svg, { Path } from "react-native-svg";

export type BasculeMarkProps = { size: number; color: string };

/** The drawing of the app icon. */
export function BasculeMark({ size, color }: BasculeMarkProps) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 100 100"
      fill="none"
      stroke={color}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d="M15 56h15l13-27M85 56H70L57 29" strokeWidth={6.5} />
      <Path
        d="M20 72c5 0 5-4 10-4s5 4 10 4 5-4 10-4 5 4 10 4 5-4 10-4 5 4 10 4"
        strokeWidth={4.5}
        opacity={0.7}
      />
    </Svg>
  );
}
