import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, FeColorMatrix, Filter, G, Image, Path } from 'react-native-svg';
import { hasTone, strokePath, toneMatrix, type Edit, type Stroke } from '../../domain/editing/edit';
import { frameLayers } from '../../domain/editing/frames';
import { Placement } from '../../domain/editing/placement';
import type { Tile } from '../../domain/editing/tiles';
import type { Size } from '../../domain/geometry';
import { FRAME_PAINTS } from '../../theme';

/** Browsers would otherwise work in linear light. The library's types lack the attribute. */
const IN_SRGB = { colorInterpolationFilters: 'sRGB' };

const TileImage = memo(function TileImage({
  tile,
  onLoad,
}: {
  tile: Tile;
  onLoad?(tile: Tile): void;
}) {
  const { uri, ...place } = tile;
  return (
    <Image
      {...place}
      href={uri}
      preserveAspectRatio="none"
      onLoad={onLoad && (() => onLoad(tile))}
    />
  );
});

const PenStroke = memo(function PenStroke({ stroke }: { stroke: Stroke }) {
  return (
    <Path
      d={strokePath(stroke)}
      fill="none"
      stroke={stroke.color}
      strokeWidth={stroke.width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

interface Props extends Size {
  edit: Edit;
  tiles: Tile[];
  onTileLoad?(tile: Tile): void;
}

/** Draws both the preview and the photo that is saved, so the two cannot differ. */
export function EditedPicture({ edit, tiles, width, height, onTileLoad }: Props) {
  const placement = new Placement(edit.crop, edit);
  const transform = `matrix(${placement.matrix.join(' ')})`;
  const toneId = `tone${useId().replace(/\W/g, '')}`;

  // On phones Svg cuts the fraction off its own size, which would leave a blank edge.
  return (
    <View style={{ width, height }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${placement.width} ${placement.height}`}
        preserveAspectRatio="none"
      >
        <Defs>
          <Filter id={toneId} {...IN_SRGB}>
            <FeColorMatrix type="matrix" values={toneMatrix(edit).join(' ')} />
          </Filter>
        </Defs>
        <G filter={hasTone(edit) ? `url(#${toneId})` : undefined}>
          <G transform={transform}>
            {tiles.map((tile) => (
              <TileImage key={`${tile.x} ${tile.y}`} tile={tile} onLoad={onTileLoad} />
            ))}
          </G>
        </G>
        <G transform={transform}>
          {edit.strokes.map((stroke, i) => (
            <PenStroke key={i} stroke={stroke} />
          ))}
        </G>
        {edit.frame &&
          frameLayers(edit.frame, placement).map(({ path, paint }) => (
            <Path key={paint} d={path} fill={FRAME_PAINTS[paint]} fillRule="evenodd" />
          ))}
      </Svg>
    </View>
  );
}
