import { StyleSheet, useWindowDimensions, View } from "react-native";

import { GAP, TEXT_SIZES } from "@/constants/metrics";
import Tile, { TILE_SIZES } from "@/src/components/ui/Tile";

const letterWidth = (letter) =>
  /[fijlrtI]/.test(letter) ? 0.3 : /[mwMW]/.test(letter) ? 0.9 : 0.58;

/** About how wide the longest word is, in ems. */
const longestWord = (text) =>
  Math.max(
    ...text
      .split(/[\s-]/)
      .map((word) =>
        [...word].reduce((sum, each) => sum + letterWidth(each), 0),
      ),
  );

/**
 * Tiles that fill `width` and any spare height, as large as their columns allow.
 * One with a long word takes more columns, so that the word stays whole.
 */
export default function TileGrid({ tiles, width, maxColumns }) {
  const { fontScale } = useWindowDimensions();
  const cellFor = (tileWidth) => tileWidth * fontScale + GAP;
  const fitting = Math.floor((width + GAP) / cellFor(TILE_SIZES.small.width));
  const columns = Math.max(2, Math.min(maxColumns, tiles.length, fitting));
  const cell = (width + GAP) / columns;
  const size =
    Object.keys(TILE_SIZES).find(
      (name) => cellFor(TILE_SIZES[name].width) <= cell,
    ) ?? "small";

  function shareOf(text) {
    const { textSize, besideText = 0 } = TILE_SIZES[size];
    const needed = longestWord(text) * TEXT_SIZES[textSize] + besideText;
    return Math.min(1, Math.ceil(cellFor(needed) / cell) / columns);
  }

  return (
    <View style={styles.grid}>
      {tiles.map(({ key, ...tile }) => (
        <View
          key={key}
          // Just under the whole, or rounding would wrap a row's last tile.
          style={[styles.cell, { width: `${99.9 * shareOf(tile.text)}%` }]}
        >
          <Tile size={size} style={styles.tile} {...tile} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "stretch",
    margin: -GAP / 2,
  },
  cell: { padding: GAP / 2 },
  tile: { flexGrow: 1 },
});
