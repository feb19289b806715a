import { defineCatalog } from './catalog';

export const notificationText = defineCatalog({
  askTitle: { en: 'Be warned in time', si: 'කල් ඇතිව දැනගන්න', ta: 'உரிய நேரத்தில் அறிந்துகொள்ளுங்கள்' },
  askWhy: {
    en: 'Allow notifications, and we will tell you of floods, landslides, reservoir spills, severe weather and curfews in your district. You can change this in Settings.',
    si: 'දැනුම්දීම්වලට ඉඩ දුන් විට, ඔබේ දිස්ත්‍රික්කයේ ගංවතුර, නායයෑම්, ජලාශ වාන් දැමීම්, අයහපත් කාලගුණය සහ ඇඳිරි නීතිය ගැන අපි ඔබට දන්වමු. මෙය සැකසුම්වලින් වෙනස් කළ හැක.',
    ta: 'அறிவிப்புகளை அனுமதித்தால், உங்கள் மாவட்டத்தின் வெள்ளம், மண்சரிவு, வான்பாய்தல், சீரற்ற வானிலை, ஊரடங்கு பற்றி அறிவிப்போம். இதை அமைப்புகளில் மாற்றலாம்.',
  },
  allow: { en: 'Allow notifications', si: 'දැනුම්දීම්වලට ඉඩ දෙන්න', ta: 'அறிவிப்புகளை அனுமதி' },
  notNow: { en: 'Not now', si: 'දැන් එපා', ta: 'இப்போது வேண்டாம்' },
  off: {
    en: 'Notifications are off for this app, so it cannot warn you.',
    si: 'මෙම යෙදුමේ දැනුම්දීම් අක්‍රිය නිසා ඔබට අනතුරු ඇඟවිය නොහැක.',
    ta: 'இச்செயலியின் அறிவிப்புகள் முடக்கப்பட்டுள்ளதால் உங்களை எச்சரிக்க முடியாது.',
  },
  openSettings: { en: 'Open settings', si: 'සැකසුම් විවෘත කරන්න', ta: 'அமைப்புகளைத் திற' },
  where: { en: 'Districts', si: 'දිස්ත්‍රික්ක', ta: 'மாவட்டங்கள்' },
  home: { en: 'Home only', si: 'මගේ දිස්ත්‍රික්කය', ta: 'என் மாவட்டம்' },
  selected: { en: 'Selected', si: 'තෝරාගත්', ta: 'தெரிவுசெய்தவை' },
  all: { en: 'All', si: 'සියල්ල', ta: 'அனைத்தும்' },
  noHome: {
    en: 'With no home district, you are told of emergencies anywhere.',
    si: 'දිස්ත්‍රික්කයක් තෝරා නැති විට, ඕනෑම තැනක හදිසි තත්ත්ව ගැන දැනුම් දේ.',
    ta: 'மாவட்டம் தெரிவுசெய்யாதபோது, எங்கும் ஏற்படும் அவசரநிலைகள் அறிவிக்கப்படும்.',
  },
  noneSelected: {
    en: 'Choose a district, or you will be told of nothing.',
    si: 'දිස්ත්‍රික්කයක් තෝරන්න. නැතිනම් කිසිවක් දැනුම් නොදේ.',
    ta: 'ஒரு மாவட்டத்தைத் தெரிவுசெய்யுங்கள். இல்லையேல் எதுவும் அறிவிக்கப்படாது.',
  },
  floor: { en: 'From this level up', si: 'මෙම මට්ටමේ සිට ඉහළට', ta: 'இந்த நிலையிலிருந்து மேலே' },
  status: { en: 'Will I be warned?', si: 'මට අනතුරු ඇඟවේද?', ta: 'எனக்கு எச்சரிக்கை வருமா?' },
  on: {
    en: 'Notifications are allowed.',
    si: 'දැනුම්දීම්වලට ඉඩ දී ඇත.',
    ta: 'அறிவிப்புகள் அனுமதிக்கப்பட்டுள்ளன.',
  },
  closed: { en: 'While the app is closed', si: 'යෙදුම වසා ඇති විට', ta: 'செயலி மூடியிருக்கும்போது' },
  noPush: {
    en: 'There is no push. Your phone checks when its system allows: every 15 minutes at best. A browser does not check.',
    si: 'ක්ෂණික දැනුම්දීම් නැත. පද්ධතිය ඉඩ දෙන විට, වැඩිම වුවහොත් මිනිත්තු 15කට වරක්, දුරකථනය පරීක්ෂා කරයි. බ්‍රවුසරයක් පරීක්ෂා නොකරයි.',
    ta: 'உடனடி அறிவிப்பு இல்லை. தொலைபேசி அனுமதிக்கும்போது, அதிகபட்சம் 15 நிமிடத்துக்கு ஒருமுறை சரிபார்க்கும். உலாவி சரிபார்க்காது.',
  },
  lastCheck: {
    en: 'Last background check: {{when}}',
    si: 'අවසන් පසුබිම් පරීක්ෂාව: {{when}}',
    ta: 'கடைசிப் பின்னணிச் சரிபார்ப்பு: {{when}}',
  },
  never: { en: 'not yet', si: 'තවම නැත', ta: 'இன்னும் இல்லை' },
  battery: {
    en: 'Battery savers, and swiping the app away, can stop these checks. Set its battery use to unrestricted.',
    si: 'බැටරි සුරැකීම හෝ යෙදුම ඉවත දැමීම නිසා මෙම පරීක්ෂා නතර විය හැක. එහි බැටරි භාවිතය සීමා නොකරන්න.',
    ta: 'மின்கலச் சேமிப்பும் செயலியை அகற்றுவதும் இச்சரிபார்ப்பை நிறுத்தலாம். அதன் மின்கலப் பயன்பாட்டைக் கட்டுப்படுத்தாதீர்கள்.',
  },
  sources: {
    en: 'Sources last read',
    si: 'මූලාශ්‍ර අවසන් වරට කියවූයේ',
    ta: 'மூலங்கள் கடைசியாக வாசிக்கப்பட்டது',
  },
  test: { en: 'Send a test notification', si: 'පරීක්ෂණ දැනුම්දීමක් යවන්න', ta: 'சோதனை அறிவிப்பை அனுப்பு' },
  testBody: { en: 'This is only a test.', si: 'මෙය පරීක්ෂණයක් පමණි.', ta: 'இது ஒரு சோதனை மட்டுமே.' },
  many: {
    en: '{{count}} alerts concern you',
    si: 'ඔබට අදාළ ඇඟවීම් {{count}}ක් ඇත',
    ta: 'உங்களுக்கான {{count}} எச்சரிக்கைகள்',
  },
  unread: { en: 'New notice', si: 'නව නිවේදනයක්', ta: 'புதிய அறிவித்தல்' },
  unreadTsunami: { en: 'New tsunami bulletin', si: 'නව සුනාමි නිවේදනයක්', ta: 'புதிய சுனாமி அறிவித்தல்' },
  unreadBody: {
    en: 'We could not read it. Open the original.',
    si: 'අපට එය කියවිය නොහැකි විය. මුල් පිටපත බලන්න.',
    ta: 'எம்மால் அதை வாசிக்க முடியவில்லை. மூலப் பிரதியைத் திறவுங்கள்.',
  },
});
