import { defineCatalog } from './catalog';

/** One action a line, so that any line can stand alone in a notification. */
export const adviceText = defineCatalog({
  watchSlopes: {
    en: 'Watch slopes for cracks, leaning trees and new springs.',
    si: 'බෑවුම්වල ඉරිතැලීම්, ඇල වූ ගස් සහ අලුත් උල්පත් ගැන විමසිලිමත් වන්න.',
    ta: 'சரிவுகளில் வெடிப்புகள், சாய்ந்த மரங்கள், புதிய ஊற்றுகள் தோன்றுகின்றனவா என அவதானியுங்கள்.',
  },
  leaveAtSigns: {
    en: 'If you see signs of a landslide, leave at once.',
    si: 'නායයෑමේ පෙර ලක්ෂණ දුටුවහොත් වහාම ඉවත් වන්න.',
    ta: 'மண்சரிவு அறிகுறிகளைக் கண்டால் உடனே வெளியேறுங்கள்.',
  },
  readyToLeaveSlopes: {
    en: 'If you live on or below a slope, be ready to leave at short notice.',
    si: 'බෑවුමක හෝ ඊට පහළින් පදිංචි නම්, ඕනෑම මොහොතක ඉවත් වීමට සූදානම් වන්න.',
    ta: 'சரிவிலோ அதன் கீழோ வசித்தால், எந்நேரமும் வெளியேறத் தயாராக இருங்கள்.',
  },
  leaveSlopes: {
    en: 'If you live on or below a slope, move to a safe place now.',
    si: 'බෑවුමක හෝ ඊට පහළින් පදිංචි නම්, දැන්ම ආරක්ෂිත ස්ථානයකට යන්න.',
    ta: 'சரிவிலோ அதன் கீழோ வசித்தால், இப்போதே பாதுகாப்பான இடத்திற்குச் செல்லுங்கள்.',
  },
  avoidHillRoads: {
    en: 'Avoid hill roads and earth cuttings.',
    si: 'කඳුකර මාර්ග සහ කණ්ඩි අසලින් ගමන් කිරීමෙන් වළකින්න.',
    ta: 'மலைப்பாதைகளையும் மண்மேடுகளையும் தவிருங்கள்.',
  },
  packBag: {
    en: 'Pack medicines, documents, drinking water and a torch.',
    si: 'ඖෂධ, ලියකියවිලි, පානීය ජලය සහ විදුලි පන්දමක් සූදානම් කර ගන්න.',
    ta: 'மருந்துகள், ஆவணங்கள், குடிநீர், மின்சூள் ஆகியவற்றைத் தயாராக வையுங்கள்.',
  },
  helpOthers: {
    en: 'Help children, older people and people with disabilities to leave first.',
    si: 'ළමයින්ට, වැඩිහිටියන්ට සහ ආබාධ සහිත අයට මුලින්ම ඉවත් වීමට උදවු කරන්න.',
    ta: 'சிறுவர்கள், முதியோர், மாற்றுத்திறனாளிகள் முதலில் வெளியேற உதவுங்கள்.',
  },
  stayAway: {
    en: 'Do not go back until the authorities say that it is safe.',
    si: 'ආරක්ෂිත බව බලධාරීන් දන්වන තුරු ආපසු නොයන්න.',
    ta: 'பாதுகாப்பானது என அதிகாரிகள் அறிவிக்கும் வரை திரும்பிச் செல்ல வேண்டாம்.',
  },
  watchWater: {
    en: 'If you live on low ground near a river, watch the water level.',
    si: 'ගඟක් අසල පහත් බිමක පදිංචි නම්, ජල මට්ටම ගැන විමසිලිමත් වන්න.',
    ta: 'ஆற்றை அண்டிய தாழ்நிலத்தில் வசித்தால், நீர்மட்டத்தை அவதானியுங்கள்.',
  },
  readyToLeaveLowGround: {
    en: 'On low ground near the river, be ready to move to higher ground.',
    si: 'ගඟ අසල පහත් බිම්වල සිටී නම්, උස් බිමකට යාමට සූදානම් වන්න.',
    ta: 'ஆற்றை அண்டிய தாழ்நிலத்தில் இருந்தால், மேட்டு நிலத்திற்குச் செல்லத் தயாராகுங்கள்.',
  },
  leaveLowGround: {
    en: 'On low ground near the river, move to higher ground now.',
    si: 'ගඟ අසල පහත් බිම්වල සිටී නම්, දැන්ම උස් බිමකට යන්න.',
    ta: 'ஆற்றை அண்டிய தாழ்நிலத்தில் இருந்தால், இப்போதே மேட்டு நிலத்திற்குச் செல்லுங்கள்.',
  },
  avoidFloodwater: {
    en: 'Do not walk or drive through floodwater.',
    si: 'ගංවතුර හරහා පයින් හෝ වාහනවලින් නොයන්න.',
    ta: 'வெள்ள நீரினூடாக நடந்தோ வாகனத்திலோ செல்ல வேண்டாம்.',
  },
  powerOff: {
    en: 'Switch off electricity and gas before you leave.',
    si: 'පිටව යාමට පෙර විදුලිය සහ ගෑස් විසන්ධි කරන්න.',
    ta: 'வெளியேறும் முன் மின்சாரத்தையும் எரிவாயுவையும் நிறுத்துங்கள்.',
  },
  avoidRiver: {
    en: 'Stay out of the river below the reservoir. It can rise quickly.',
    si: 'ජලාශයට පහළින් ගඟට නොබසින්න. ජල මට්ටම එකවර ඉහළ යා හැක.',
    ta: 'நீர்த்தேக்கத்திற்குக் கீழே ஆற்றில் இறங்க வேண்டாம். நீர்மட்டம் திடீரென உயரலாம்.',
  },
  watchForFloods: {
    en: 'Watch for floods on low ground and landslides on slopes.',
    si: 'පහත් බිම්වල ගංවතුර සහ බෑවුම්වල නායයෑම් ගැන විමසිලිමත් වන්න.',
    ta: 'தாழ்நிலங்களில் வெள்ளம், சரிவுகளில் மண்சரிவு குறித்து அவதானமாக இருங்கள்.',
  },
  avoidTravel: {
    en: 'Stay in a safe building and travel only if you must.',
    si: 'ආරක්ෂිත ගොඩනැගිල්ලක රැඳී සිටින්න. අත්‍යවශ්‍ය නම් පමණක් ගමන් යන්න.',
    ta: 'பாதுகாப்பான கட்டடத்தில் இருங்கள். அவசியமென்றால் மட்டும் பயணியுங்கள்.',
  },
  goIndoors: {
    en: 'Go indoors when you hear thunder. Never shelter under a tree.',
    si: 'ගිගුරුම් ඇසුණු විට ගොඩනැගිල්ලක් තුළට යන්න. ගස් යට නොසිටින්න.',
    ta: 'இடி கேட்டால் கட்டடத்தினுள் செல்லுங்கள். மரங்களின் கீழ் ஒதுங்க வேண்டாம்.',
  },
  avoidOpenGround: {
    en: 'Keep away from paddy fields, tea estates and open water.',
    si: 'කුඹුරු, තේ වතු සහ විවෘත ජලාශවලින් ඈත් වන්න.',
    ta: 'வயல்கள், தேயிலைத் தோட்டங்கள், திறந்த நீர்நிலைகளைத் தவிருங்கள்.',
  },
  unplug: {
    en: 'Do not use wired phones or plugged-in appliances.',
    si: 'රැහැන් සහිත දුරකථන සහ විදුලි උපකරණ භාවිත නොකරන්න.',
    ta: 'கம்பித் தொலைபேசிகளையும் மின் சாதனங்களையும் பயன்படுத்த வேண்டாம்.',
  },
  avoidTrees: {
    en: 'Keep away from large trees and fallen power lines.',
    si: 'විශාල ගස්වලින් සහ කඩා වැටුණු විදුලි රැහැන්වලින් ඈත් වන්න.',
    ta: 'பெரிய மரங்களிலிருந்தும் அறுந்த மின்கம்பிகளிலிருந்தும் விலகியிருங்கள்.',
  },
  secureThings: {
    en: 'Tie down loose roofing sheets and anything that can blow away.',
    si: 'බුරුල් සෙවිලි තහඩු සහ සුළඟට ගසාගෙන යා හැකි දේ බැඳ තබන්න.',
    ta: 'தளர்ந்த கூரைத் தகடுகளையும் காற்றில் பறக்கக்கூடியவற்றையும் கட்டிவையுங்கள்.',
  },
  stayAshore: { en: 'Do not go to sea.', si: 'මුහුදු නොයන්න.', ta: 'கடலுக்குச் செல்ல வேண்டாம்.' },
  drinkWater: {
    en: 'Drink plenty of water and rest in the shade.',
    si: 'ප්‍රමාණවත් තරම් ජලය පානය කර සෙවණේ විවේක ගන්න.',
    ta: 'போதியளவு நீர் அருந்தி நிழலில் ஓய்வெடுங்கள்.',
  },
  avoidExertion: {
    en: 'Avoid hard work outdoors in the middle of the day.',
    si: 'දහවල් කාලයේ එළිමහනේ වෙහෙසකර වැඩවලින් වළකින්න.',
    ta: 'நண்பகலில் வெளியே கடின வேலைகளைத் தவிருங்கள்.',
  },
  checkOnOthers: {
    en: 'Check on older and sick people. Never leave a child in a vehicle.',
    si: 'වැඩිහිටියන් සහ රෝගීන් ගැන සොයා බලන්න. ළමයින් වාහන තුළ තනි නොකරන්න.',
    ta: 'முதியோரையும் நோயாளிகளையும் கவனியுங்கள். சிறுவர்களை வாகனத்தில் தனியே விட வேண்டாம்.',
  },
  followUpdates: {
    en: 'Keep your phone charged and follow the next bulletins.',
    si: 'දුරකථනය ආරෝපණය කර තබාගෙන ඉදිරි නිවේදන ගැන අවධානයෙන් සිටින්න.',
    ta: 'தொலைபேசியை மின்னேற்றி வைத்து, அடுத்த அறிவித்தல்களைக் கவனியுங்கள்.',
  },
  leaveCoast: {
    en: 'Go inland or to high ground now.',
    si: 'දැන්ම රට තුළට හෝ උස් බිමකට යන්න.',
    ta: 'இப்போதே உள்நாட்டுப் பகுதிக்கோ உயரமான இடத்திற்கோ செல்லுங்கள்.',
  },
  moreWaves: {
    en: 'Do not go to look at the sea. Later waves can be larger than the first.',
    si: 'මුහුද බැලීමට නොයන්න. පසුව එන රළ පළමු රළට වඩා විශාල විය හැක.',
    ta: 'கடலைப் பார்க்கச் செல்ல வேண்டாம். பின்னர் வரும் அலைகள் முதல் அலையைவிடப் பெரிதாகலாம்.',
  },
  stayHome: {
    en: 'Stay at home while the curfew is in force.',
    si: 'ඇඳිරි නීතිය බලාත්මක කාලය තුළ නිවසේ රැඳී සිටින්න.',
    ta: 'ஊரடங்கு அமுலில் உள்ளபோது வீட்டிலேயே இருங்கள்.',
  },
  askPolice: {
    en: 'If you must travel, ask your police station first.',
    si: 'ගමන් කිරීම අත්‍යවශ්‍ය නම්, පළමුව පොලිස් ස්ථානයෙන් විමසන්න.',
    ta: 'பயணம் அவசியமெனில், முதலில் பொலிஸ் நிலையத்தில் கேளுங்கள்.',
  },
});
