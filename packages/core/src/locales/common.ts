import { defineCatalog } from './catalog';

/** The words of the parts that every screen shares. */
export const commonText = defineCatalog({
  appName: { en: 'Lanka Info', si: 'Lanka Info', ta: 'Lanka Info' },
  back: { en: 'Back', si: 'ආපසු', ta: 'பின்செல்' },
  close: { en: 'Close', si: 'වසන්න', ta: 'மூடு' },
  cancel: { en: 'Cancel', si: 'අවලංගු කරන්න', ta: 'இரத்துச் செய்' },
  retry: { en: 'Try again', si: 'නැවත උත්සාහ කරන්න', ta: 'மீண்டும் முயல்க' },
  refresh: { en: 'Refresh', si: 'යාවත්කාලීන කරන්න', ta: 'புதுப்பி' },
  viewAll: { en: 'View all', si: 'සියල්ල', ta: 'அனைத்தும்' },
  all: { en: 'All', si: 'සියල්ල', ta: 'அனைத்தும்' },
  loading: { en: 'Loading', si: 'පූරණය වෙමින්', ta: 'ஏற்றப்படுகிறது' },
  drill: {
    en: 'Drill: nothing here is real',
    si: 'පෙරහුරුවකි: මේවා සැබෑ නොවේ',
    ta: 'ஒத்திகை: இவை உண்மையல்ல',
  },
  lastUpdated: {
    en: 'Last updated {{when}}',
    si: 'යාවත්කාලීන කළේ {{when}}',
    ta: 'புதுப்பித்தது {{when}}',
  },
  'failure.offline': {
    en: 'Your phone is offline',
    si: 'ඔබේ දුරකථනයට අන්තර්ජාලය නැත',
    ta: 'உங்கள் தொலைபேசியில் இணைய இணைப்பு இல்லை',
  },
  'failure.server': {
    en: 'Our server is not answering',
    si: 'අපගේ සේවාදායකය ප්‍රතිචාර නොදක්වයි',
    ta: 'எமது சேவையகம் பதிலளிக்கவில்லை',
  },
  'failure.refused': {
    en: 'Our server refused the request',
    si: 'අපගේ සේවාදායකය ඉල්ලීම ප්‍රතික්ෂේප කළා',
    ta: 'எமது சேவையகம் கோரிக்கையை நிராகரித்தது',
  },
  showingSaved: {
    en: 'Showing what was saved. There may be something newer.',
    si: 'පෙන්වන්නේ සුරැකි තොරතුරුයි. මීට වඩා අලුත් දේ තිබිය හැක.',
    ta: 'சேமித்த தகவல்கள் காட்டப்படுகின்றன. புதியவை இருக்கலாம்.',
  },
  nothingSaved: {
    en: 'Nothing is saved on this phone yet.',
    si: 'මෙම දුරකථනයේ තවම කිසිවක් සුරැකී නැත.',
    ta: 'இந்தத் தொலைபேசியில் இன்னும் எதுவும் சேமிக்கப்படவில்லை.',
  },
  incomplete: {
    en: 'This list is incomplete: some items could not be read.',
    si: 'මෙම ලැයිස්තුව අසම්පූර්ණයි: සමහර අයිතම කියවිය නොහැකි විය.',
    ta: 'இந்தப் பட்டியல் முழுமையற்றது: சிலவற்றை வாசிக்க முடியவில்லை.',
  },
  'onlyIn.en': { en: 'In English only', si: 'ඉංග්‍රීසියෙන් පමණි', ta: 'ஆங்கிலத்தில் மட்டும்' },
  'onlyIn.si': { en: 'In Sinhala only', si: 'සිංහලෙන් පමණි', ta: 'சிங்களத்தில் மட்டும்' },
  'onlyIn.ta': { en: 'In Tamil only', si: 'දෙමළෙන් පමණි', ta: 'தமிழில் மட்டும்' },
  chooseDistrict: { en: 'Choose a district', si: 'දිස්ත්‍රික්කයක් තෝරන්න', ta: 'மாவட்டத்தைத் தெரிக' },
  allDistricts: { en: 'All districts', si: 'සියලු දිස්ත්‍රික්ක', ta: 'எல்லா மாவட்டங்களும்' },
  notFound: { en: 'This page does not exist', si: 'මෙවැනි පිටුවක් නැත', ta: 'இப்படியொரு பக்கம் இல்லை' },
  goHome: { en: 'Go to Home', si: 'මුල් පිටුවට යන්න', ta: 'முகப்புக்குச் செல்க' },
  crashed: {
    en: 'This screen could not be shown',
    si: 'මෙම තිරය පෙන්විය නොහැකි විය',
    ta: 'இந்தத் திரையைக் காட்ட முடியவில்லை',
  },
});
