import { Image, StyleSheet } from 'react-native';
import astonished from '../../../assets/stills/astonished.png';
import confetti from '../../../assets/stills/confetti.png';
import crown from '../../../assets/stills/crown.png';
import finale from '../../../assets/stills/finale.png';
import fireworks from '../../../assets/stills/fireworks.png';
import grudging from '../../../assets/stills/grudging.png';
import hearts from '../../../assets/stills/hearts.png';
import outraged from '../../../assets/stills/outraged.png';
import paprikas from '../../../assets/stills/paprikas.png';
import star from '../../../assets/stills/star.png';
import stern from '../../../assets/stills/stern.png';
import suspicious from '../../../assets/stills/suspicious.png';
import tulips from '../../../assets/stills/tulips.png';
import weary from '../../../assets/stills/weary.png';

const STILLS = {
  astonished,
  confetti,
  crown,
  finale,
  fireworks,
  grudging,
  hearts,
  outraged,
  paprikas,
  star,
  stern,
  suspicious,
  tulips,
  weary,
};

/** The picture that stands for an animation. It fills its parent. */
export default function Still({ name }) {
  return (
    <Image
      testID={`still-${name}`}
      source={STILLS[name]}
      resizeMode="contain"
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
});
