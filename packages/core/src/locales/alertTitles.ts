import { defineCatalog } from './catalog';

export const alertTitles = defineCatalog({
  'landslide.advisory': {
    en: 'Level 1: watch for landslides',
    si: '1 වන මට්ටම: නායයෑම් ගැන විමසිලිමත් වන්න',
    ta: 'நிலை 1: மண்சரிவு குறித்து அவதானமாக இருங்கள்',
  },
  'landslide.warning': {
    en: 'Level 2: be ready to leave',
    si: '2 වන මට්ටම: ඉවත් වීමට සූදානම් වන්න',
    ta: 'நிலை 2: வெளியேறத் தயாராக இருங்கள்',
  },
  'landslide.emergency': {
    en: 'Level 3: move to a safe place',
    si: '3 වන මට්ටම: ආරක්ෂිත ස්ථානයකට යන්න',
    ta: 'நிலை 3: பாதுகாப்பான இடத்திற்குச் செல்லுங்கள்',
  },
  'flood.advisory': {
    en: '{{site}}: flood advisory',
    si: '{{site}}: ගංවතුර අවවාදය',
    ta: '{{site}}: வெள்ள ஆலோசனை',
  },
  'flood.warning': {
    en: '{{site}}: amber flood warning',
    si: '{{site}}: ඇම්බර් ගංවතුර අනතුරු ඇඟවීම',
    ta: '{{site}}: ஆம்பர் வெள்ள எச்சரிக்கை',
  },
  'flood.emergency': {
    en: '{{site}}: red flood warning',
    si: '{{site}}: රතු ගංවතුර අනතුරු ඇඟවීම',
    ta: '{{site}}: சிவப்பு வெள்ள எச்சரிக்கை',
  },
  flood_outlook: {
    en: 'Prepare for possible floods',
    si: 'ඇති විය හැකි ගංවතුරකට සූදානම් වන්න',
    ta: 'வெள்ளம் ஏற்படலாம்: தயாராகுங்கள்',
  },
  'river_level.advisory': {
    en: '{{site}}: gauge at alert level',
    si: '{{site}}: ජල මට්ටම අවදානම් මට්ටමේ',
    ta: '{{site}}: நீர்மட்டம் அவதான மட்டத்தில்',
  },
  'river_level.warning': {
    en: '{{site}}: gauge at minor flood level',
    si: '{{site}}: ජල මට්ටම සුළු ගංවතුර මට්ටමේ',
    ta: '{{site}}: நீர்மட்டம் சிறு வெள்ள மட்டத்தில்',
  },
  'river_level.emergency': {
    en: '{{site}}: gauge at major flood level',
    si: '{{site}}: ජල මට්ටම මහා ගංවතුර මට්ටමේ',
    ta: '{{site}}: நீர்மட்டம் பெரு வெள்ள மட்டத்தில்',
  },
  'spill.notice': {
    en: '{{site}} reservoir is releasing water',
    si: '{{site}} ජලාශයෙන් ජලය මුදා හැරේ',
    ta: '{{site}} நீர்த்தேக்கத்திலிருந்து நீர் திறந்துவிடப்படுகிறது',
  },
  'spill.reading': {
    en: '{{site}} reservoir is recorded as spilling',
    si: '{{site}} ජලාශය වාන් දමන බව වාර්තා වේ',
    ta: '{{site}} நீர்த்தேக்கம் வான்பாய்வதாகப் பதிவாகியுள்ளது',
  },
  heavy_rain: { en: 'Heavy rain', si: 'තද වැසි', ta: 'பலத்த மழைவீழ்ச்சி' },
  lightning: { en: 'Severe lightning', si: 'ප්‍රබල අකුණු', ta: 'கடும் மின்னல் தாக்கம்' },
  strong_wind: { en: 'Strong wind', si: 'තද සුළං', ta: 'கடும் காற்று' },
  heat: { en: 'Hot weather', si: 'උණුසුම් කාලගුණ තත්ත්වය', ta: 'வெப்பமான வானிலை' },
  low_pressure: { en: 'Low-pressure system', si: 'අඩු පීඩන තත්ත්වය', ta: 'தாழமுக்க நிலை' },
  cyclone: { en: 'Cyclonic storm', si: 'සුළි කුණාටුව', ta: 'புயல்' },
  tsunami: {
    en: 'Tsunami threat: leave the coast',
    si: 'සුනාමි අවදානම: වෙරළෙන් ඉවත් වන්න',
    ta: 'சுனாமி அபாயம்: கரையோரத்தை விட்டு வெளியேறுங்கள்',
  },
  weather: { en: 'Severe weather', si: 'අයහපත් කාලගුණය', ta: 'சீரற்ற வானிலை' },
  curfew: { en: 'Curfew', si: 'ඇඳිරි නීතිය', ta: 'ஊரடங்குச் சட்டம்' },
});
