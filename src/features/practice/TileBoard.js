import {difference, without} from 'es-toolkit';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import HindiText from '../../components/HindiText';
import Surface from '../../components/Surface';
import {useLayout} from '../../hooks/useLayout';
import Tile, {TilePlaceholder} from './Tile';

const TileBoard = ({question, placedTiles, answer, onChange}) => {
  const {isShort} = useLayout();
  // The screen position at which each tile was last tapped, by tile id.
  const [tapPositions] = useState(() => new Map());
  const emptySlotCount = question.solution.length - placedTiles.length;
  const isWord = question.item.kind === 'word';
  const result = answer && (answer.isCorrect ? 'correct' : 'incorrect');
  const rowStyle = [styles.tileRow, {gap: isShort ? 5 : 8}];

  return (
    <View style={{gap: isShort ? 6 : 16}}>
      <View style={rowStyle}>
        {placedTiles.map(tile => (
          <Tile
            key={tile.id}
            tile={tile}
            tapPositions={tapPositions}
            label={`Take back ${tile.text}`}
            result={result}
            disabled={Boolean(answer)}
            onPress={() => onChange(without(placedTiles, tile))}
          />
        ))}
        {/* Empty slots take the sizes of the remaining tiles, which keeps the layout stable. */}
        {difference(question.tiles, placedTiles)
          .slice(0, emptySlotCount)
          .map(tile => (
            <TilePlaceholder key={tile.id} tile={tile} isSlot />
          ))}
      </View>
      {isWord ? (
        <HindiText
          isCentered
          color="textSecondary"
          size={24}
          style={styles.preview}>
          {answer?.isCorrect
            ? question.form.hindi
            : placedTiles.map(tile => tile.text).join('')}
        </HindiText>
      ) : (
        <Surface color="border" style={styles.divider} />
      )}
      <View style={rowStyle}>
        {question.tiles.map(tile =>
          placedTiles.includes(tile) ? (
            <TilePlaceholder key={tile.id} tile={tile} />
          ) : (
            <Tile
              key={tile.id}
              tile={tile}
              tapPositions={tapPositions}
              label={`Add ${tile.text}`}
              disabled={emptySlotCount === 0}
              onPress={() => onChange([...placedTiles, tile])}
            />
          ),
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  tileRow: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  preview: {minHeight: 39},
  divider: {height: 2, borderRadius: 1},
});

export default TileBoard;
