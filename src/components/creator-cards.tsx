import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const SIDE_SCALE = 0.88;
const SIDE_CARDS = [
  { image: require('../../assets/images/creator-teal.jpg'), direction: -1 },
  { image: require('../../assets/images/creator-indigo.jpg'), direction: 1 },
];

/** Three illustrated 9:16 takes in a fan. `children` are drawn over the middle one. */
export function CreatorCards({
  height,
  children,
}: {
  height: number;
  children?: ReactNode;
}): ReactElement {
  const width = (height * 9) / 16;
  const cardStyle = [styles.card, { width, height, borderRadius: width * 0.13 }];

  return (
    <View aria-hidden style={[styles.fan, { height }]}>
      {SIDE_CARDS.map(({ image, direction }) => (
        <View
          key={direction}
          style={[
            cardStyle,
            {
              transform: [
                { translateX: direction * width * 0.72 },
                { rotate: `${direction * 9}deg` },
                { scale: SIDE_SCALE },
              ],
            },
          ]}>
          <Image source={image} style={StyleSheet.absoluteFill} />
        </View>
      ))}
      <View style={[cardStyle, styles.middleCard]}>
        <Image
          source={require('../../assets/images/creator-coral.jpg')}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignSelf: 'stretch', alignItems: 'center' },
  card: { position: 'absolute', overflow: 'hidden' },
  middleCard: { boxShadow: '0 10px 30px rgba(0, 0, 0, 0.3)' },
});
