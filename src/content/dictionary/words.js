import core from './core.json' with { type: 'json' };
import official from './official.json' with { type: 'json' };

export default [...core, ...official];
