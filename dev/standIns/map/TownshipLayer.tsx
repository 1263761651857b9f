import { useMemo } from 'react';
import { StyleSheet, Text } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { mesh } from 'topojson-client';
import {
  getTownshipPolygons,
  getTownshipTopology,
} from '../../../src/domain/townshipBoundaries';
import {
  formatTownshipName,
  getTownships,
} from '../../../src/domain/townships';
import { useLanguage } from '../../../src/hooks/useLanguage';
import { project, toScreenPoint, type Camera, type Size } from './camera';

const LIGHT_PALETTE = {
  sea: '#C5DCE8',
  land: '#F1EADA',
  townshipBorder: '#DDD2B9',
  countyBorder: '#B5A583',
  label: '#6E644F',
};
const DARK_PALETTE: typeof LIGHT_PALETTE = {
  sea: '#16293A',
  land: '#363B42',
  townshipBorder: '#4A5058',
  countyBorder: '#7A808A',
  label: '#B8BCC2',
};

/** Below this scale, the names of urban townships overlap. */
const MIN_LABEL_SCALE = 2.5;
const LABEL_WIDTH = 120;

interface Props {
  camera: Camera;
  size: Size;
  isDark: boolean;
}

export function TownshipLayer({ camera, size, isDark }: Props) {
  const language = useLanguage();
  const paths = useMemo(buildPaths, []);
  const colors = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const width = size.width / camera.scale;
  const height = size.height / camera.scale;
  const labels = (camera.scale < MIN_LABEL_SCALE ? [] : getTownships())
    .map((township) => ({ township, ...toScreenPoint(township, camera, size) }))
    .filter(({ x, y }) => x > 0 && x < size.width && y > 0 && y < size.height);

  return (
    <>
      <Svg
        {...size}
        viewBox={`${camera.x - width / 2} ${camera.y - height / 2} ${width} ${height}`}
        style={{ backgroundColor: colors.sea }}
      >
        <Path
          d={paths.townships}
          fill={colors.land}
          fillRule="evenodd"
          stroke={colors.townshipBorder}
          strokeWidth={Math.min(1, camera.scale * 3) / camera.scale}
          strokeLinejoin="round"
        />
        <Path
          d={paths.countyBorders}
          fill="none"
          stroke={colors.countyBorder}
          strokeWidth={1 / camera.scale}
          strokeLinejoin="round"
        />
      </Svg>
      {labels.map(({ township, x, y }) => (
        <Text
          key={township.code}
          aria-hidden
          style={[styles.label, { color: colors.label, left: x, top: y }]}
        >
          {formatTownshipName(township, language)}
        </Text>
      ))}
    </>
  );
}

function buildPaths() {
  const topology = getTownshipTopology();
  return {
    townships: toPathData(getTownshipPolygons().flatMap(({ rings }) => rings)),
    countyBorders: toPathData(
      mesh(topology, topology.objects.counties).coordinates,
    ),
  };
}

function toPathData(lines: readonly (readonly number[])[][]): string {
  const formatPosition = ([lon = 0, lat = 0]: readonly number[]) => {
    const { x, y } = project({ lat, lon });
    return `${x.toFixed(2)},${y.toFixed(2)}`;
  };
  return lines.map((line) => `M${line.map(formatPosition).join('L')}`).join('');
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    fontSize: 12,
    textAlign: 'center',
  },
});
