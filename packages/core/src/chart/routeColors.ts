import type { Route, RoutePoint } from '../drives/route';
import type { ValueRange } from '../telemetry/channels';
import type { ColorScheme } from '../theme/tokens';
import { getEdges } from './routeGeometry';

/** Slow to fast. Faster has more contrast with the map. Amber and red are avoided, because they mean a state. */
export const ROUTE_SPEED_COLORS: Record<ColorScheme, readonly [string, ...string[]]> = {
  dark: ['#1F57FF', '#2470FF', '#2B8AFF', '#33A3FF', '#3CBBFC', '#4ED2F8', '#72E5F6', '#A0F6F2'],
  light: ['#14A3B8', '#0F90BA', '#0C7CBC', '#1168BC', '#1B54B5', '#2441A6', '#282F8F', '#261F70'],
};

interface ColoredLine {
  color: string;
  /** At least two. */
  points: RoutePoint[];
}

/** In km/h. */
export function getRouteSpeedRange(route: Route): ValueRange {
  const speeds = route.flat().map(({ speed }) => speed);
  return speeds.length === 0 ? { min: 0, max: 0 } : { min: Math.min(...speeds), max: Math.max(...speeds) };
}

/** Returns a function from speed to colour that spreads the colours over the speeds of `route`. */
export function createSpeedColorScale(route: Route, colorScheme: ColorScheme): (speed: number) => string {
  const colors = ROUTE_SPEED_COLORS[colorScheme];
  const { min, max } = getRouteSpeedRange(route);
  return (speed) => {
    const fraction = max === min ? 0 : (speed - min) / (max - min);
    return colors[Math.round(fraction * (colors.length - 1))] ?? colors[0];
  };
}

/** Splits `route` into polylines of one colour each, in time order. */
export function getSpeedColoredLines(route: Route, colorScheme: ColorScheme): ColoredLine[] {
  const getColor = createSpeedColorScale(route, colorScheme);
  return route.flatMap((segment) => {
    const lines: ColoredLine[] = [];
    // An isolated fix becomes a line of zero length, which round caps draw as a dot.
    for (const [from, to] of getEdges(segment.length === 1 ? [...segment, ...segment] : segment)) {
      const color = getColor((from.speed + to.speed) / 2);
      const lastLine = lines.at(-1);
      if (lastLine?.color === color) lastLine.points.push(to);
      else lines.push({ color, points: [from, to] });
    }
    return lines;
  });
}
