import { defineCatalog } from './catalog';

/** First launch and Settings. */
export const settingsText = defineCatalog({
  welcome: { en: 'Welcome', si: 'ආයුබෝවන්', ta: 'வணக்கம்' },
  tagline: {
    en: 'Flood, landslide and weather warnings for your district, in your language.',
    si: 'ඔබේ දිස්ත්‍රික්කයේ ගංවතුර, නායයෑම් සහ කාලගුණ අනතුරු ඇඟවීම් ඔබේ භාෂාවෙන්.',
    ta: 'உங்கள் மாவட்டத்திற்கான வெள்ள, மண்சரிவு, வானிலை எச்சரிக்கைகள் உங்கள் மொழியில்.',
  },
  step: {
    en: 'Step {{step}} of {{steps}}',
    si: 'පියවර {{steps}}න් {{step}}',
    ta: 'படி {{step}} / {{steps}}',
  },
  next: { en: 'Continue', si: 'ඉදිරියට', ta: 'தொடர்க' },
  skip: { en: 'Skip for now', si: 'දැනට මඟ හරින්න', ta: 'இப்போது தவிர்' },
  whereIsHome: { en: 'Where do you live?', si: 'ඔබ පදිංචි කොහේද?', ta: 'எங்கே வசிக்கிறீர்கள்?' },
  whyHome: {
    en: 'Alerts for your district come first. If you skip this, you are notified only of emergencies, anywhere on the island.',
    si: 'ඔබේ දිස්ත්‍රික්කයේ ඇඟවීම් මුලින්ම පෙන්වයි. මෙය මඟ හැරියහොත්, දැනුම් දෙන්නේ දිවයිනේ ඕනෑම තැනක හදිසි තත්ත්ව ගැන පමණි.',
    ta: 'உங்கள் மாவட்ட எச்சரிக்கைகள் முதலில் காட்டப்படும். இதைத் தவிர்த்தால், நாட்டின் எப்பகுதியிலும் ஏற்படும் அவசரநிலைகள் மட்டுமே அறிவிக்கப்படும்.',
  },
  language: { en: 'Language', si: 'භාෂාව', ta: 'மொழி' },
  homeDistrict: { en: 'Home district', si: 'පදිංචි දිස්ත්‍රික්කය', ta: 'வசிக்கும் மாவட்டம்' },
  chooseHome: {
    en: 'Choose your home district',
    si: 'ඔබේ දිස්ත්‍රික්කය තෝරන්න',
    ta: 'உங்கள் மாவட்டத்தைத் தெரிக',
  },
  chooseHomeHint: {
    en: 'Its alerts will come first.',
    si: 'එහි ඇඟවීම් මුලින්ම පෙන්වයි.',
    ta: 'அதன் எச்சரிக்கைகள் முதலில் வரும்.',
  },
  homeDivision: { en: 'DS division', si: 'ප්‍රාදේශීය ලේකම් කොට්ඨාසය', ta: 'பிரதேச செயலகப் பிரிவு' },
  whyDivision: {
    en: 'Optional. Shows your own area’s landslide level.',
    si: 'අනිවාර්ය නැත. ඔබේ ප්‍රදේශයේ නායයෑම් මට්ටම පෙන්වයි.',
    ta: 'கட்டாயமல்ல. உங்கள் பகுதியின் மண்சரிவு நிலையைக் காட்டும்.',
  },
  notChosen: { en: 'Not chosen', si: 'තෝරා නැත', ta: 'தெரிவுசெய்யப்படவில்லை' },
  notAffiliated: {
    en: 'This app is not published by or affiliated with any government department.',
    si: 'මෙම යෙදුම කිසිදු රජයේ දෙපාර්තමේන්තුවක් විසින් ප්‍රකාශයට පත් කළ එකක් හෝ ඊට අනුබද්ධ එකක් නොවේ.',
    ta: 'இச்செயலி எந்த அரச திணைக்களத்தாலும் வெளியிடப்பட்டதோ அதனுடன் இணைந்ததோ அல்ல.',
  },
});
