import Svg, { Circle, Ellipse, Path, Rect } from "react-native-svg";

import { GradientPath } from "@/design/artwork/gradient-path";
import { colors } from "@/design/tokens";

const GLASS_COLOR = "#14203A";
const VAN_COLOR = "#221F4D";

function Wheel({ x, y, radius }) {
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={radius}
        fill={colors.background}
        stroke={colors.track}
        strokeWidth={1.5}
      />
      <Circle cx={x} cy={y} r={radius * 0.45} fill={colors.secondary} />
    </>
  );
}

function Parcel({ x, y, width, height }) {
  return (
    <>
      <GradientPath
        stops={["#8FAAFF", colors.blue]}
        d={`M${x} ${y}h${width}v${height}h${-width}z`}
        stroke={GLASS_COLOR}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Rect
        x={x + width / 2 - 3}
        y={y + 0.7}
        width={6}
        height={8}
        fill={colors.primary}
        opacity={0.85}
      />
    </>
  );
}

function TowLoad() {
  return (
    <>
      <Path d="M2 60l8-5h83V37h4v18h1v6H2z" fill={colors.blue} />
      <GradientPath
        stops={["#5CF0FF", "#00A9D6"]}
        d="M14 43q0-6 6-7l8-1 9-9q3-3 8-3h13q5 0 8 3l9 9 7 1.5q6 1.5 6 7V47a3 3 0 0 1-3 3H17a3 3 0 0 1-3-3z"
      />
      <Path d="M34 35l6-6.5q1.5-1.5 4-1.5h6v8zM53 27h5q3 0 5 2l6 6H53z" fill={GLASS_COLOR} />
      <Wheel x={30} y={49} radius={6} />
      <Wheel x={73} y={49} radius={6} />
      <Rect x={105} y={23} width={11} height={5} rx={2} fill={colors.warning} />
    </>
  );
}

function CargoLoad() {
  return (
    <>
      <Parcel x={12} y={30} width={27} height={25} />
      <Parcel x={39} y={32} width={28} height={23} />
      <Parcel x={67} y={22} width={28} height={33} />
      <Parcel x={26} y={10} width={29} height={21} />
      <Rect x={7} y={49} width={91} height={13} rx={3} fill="#33467A" />
      <Path d="M12 55.5h81" stroke={colors.blue} strokeWidth={2} strokeLinecap="round" />
    </>
  );
}

function FurnitureLoad() {
  return (
    <>
      <Rect
        x={7}
        y={8}
        width={91}
        height={54}
        rx={7}
        fill={VAN_COLOR}
        stroke={colors.violet}
        strokeWidth={2}
      />
      <Rect x={21} y={27} width={44} height={20} rx={6} fill={colors.violet} />
      <GradientPath stops={[colors.lavender, colors.violet]} d="M20 42h46v11H20z" />
      <Rect x={14} y={36} width={10} height={18} rx={4} fill={colors.lavender} />
      <Rect x={62} y={36} width={10} height={18} rx={4} fill={colors.lavender} />
      <Path
        d="M20 54v4M66 54v4M84 29v28M79 57.5h10"
        stroke={colors.secondary}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Path d="M43 29v13" stroke={VAN_COLOR} strokeWidth={1.5} />
      <Path d="M80 16h8l4 13H76z" fill={colors.warning} />
    </>
  );
}

const LOADS = { tow: TowLoad, cargo: CargoLoad, furniture: FurnitureLoad };

/** A truck that faces right and carries the load of `service`. */
export function Truck({ service, width }) {
  const Load = LOADS[service];
  return (
    <Svg width={width} height={width * 0.6} viewBox="0 0 140 84">
      <Ellipse cx={70} cy={79} rx={64} ry={3.5} fill="#000000" opacity={0.45} />
      <Rect x={8} y={61} width={94} height={8} rx={3} fill={colors.track} />
      <Load />
      <GradientPath
        stops={[colors.primary, "#AEBBDD"]}
        d="M100 32a4 4 0 0 1 4-4h13a7 7 0 0 1 6 3.4l8.6 14.3a10 10 0 0 1 1.4 5.1V66a4 4 0 0 1-4 4h-29z"
      />
      <Path d="M106 34h10.5a3 3 0 0 1 2.6 1.5L126 47h-20z" fill={GLASS_COLOR} />
      <Rect x={128} y={54} width={5} height={5} rx={1.5} fill={colors.warning} />
      <Rect x={106} y={52} width={6} height={2} rx={1} fill={colors.tertiary} />
      <Wheel x={32} y={70} radius={9} />
      <Wheel x={114} y={70} radius={9} />
    </Svg>
  );
}
