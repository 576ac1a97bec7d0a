import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { LABEL_SIZE } from '../scene/areaLayout';
import type { Point } from '../scene/camera';
import { MapLabel } from '../scene/MapLabel';
import { PinFace, pinTarget } from '../scene/PinFace';
import type { PinProps } from '../scene/surface';
import { centredOn } from './placement';

const CAPTION_DROP = 34;

export const GridPin = memo(function ({
  x,
  y,
  caption,
  ...pin
}: PinProps & Point) {
  return (
    <>
      <View style={centredOn({ x, y }, pinTarget(pin.tally))}>
        <PinButton {...pin} />
      </View>
      {caption && <GridLabel x={x} y={y + CAPTION_DROP} text={caption} />}
    </>
  );
});

const PinButton = memo(function ({ id, label, onPress, ...face }: PinProps) {
  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress(id)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <PinFace {...face} />
    </Pressable>
  ) : (
    <View accessible role="img" aria-label={label}>
      <PinFace {...face} />
    </View>
  );
});

export const GridLabel = memo(function ({
  text,
  alert,
  ...point
}: Point & { text: string; alert?: boolean }) {
  return (
    <View style={[centredOn(point, LABEL_SIZE), styles.untouchable]}>
      <MapLabel text={text} alert={alert} />
    </View>
  );
});

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  untouchable: { pointerEvents: 'none' },
});
