import astonished from '../../../assets/lottie/astonished.json' with { type: 'json' };
import confetti from '../../../assets/lottie/confetti.json' with { type: 'json' };
import crown from '../../../assets/lottie/crown.json' with { type: 'json' };
import finale from '../../../assets/lottie/finale.json' with { type: 'json' };
import fireworks from '../../../assets/lottie/fireworks.json' with { type: 'json' };
import grudging from '../../../assets/lottie/grudging.json' with { type: 'json' };
import hearts from '../../../assets/lottie/hearts.json' with { type: 'json' };
import outraged from '../../../assets/lottie/outraged.json' with { type: 'json' };
import paprikas from '../../../assets/lottie/paprikas.json' with { type: 'json' };
import star from '../../../assets/lottie/star.json' with { type: 'json' };
import stern from '../../../assets/lottie/stern.json' with { type: 'json' };
import suspicious from '../../../assets/lottie/suspicious.json' with { type: 'json' };
import tulips from '../../../assets/lottie/tulips.json' with { type: 'json' };
import weary from '../../../assets/lottie/weary.json' with { type: 'json' };

// Named inside functions, so that only the files that are played are ever read.
export const ANIMATIONS = {
  astonished: () => astonished,
  confetti: () => confetti,
  crown: () => crown,
  finale: () => finale,
  fireworks: () => fireworks,
  grudging: () => grudging,
  hearts: () => hearts,
  outraged: () => outraged,
  paprikas: () => paprikas,
  star: () => star,
  stern: () => stern,
  suspicious: () => suspicious,
  tulips: () => tulips,
  weary: () => weary,
};
