import { fold } from './script.ts';

// Other countries have a Bar, a Petrovac and a Bijela of their own. A name that is missing here is
// taken for a village, and the operator sees it go into the address.

const COUNTRIES = `Albanija, Albania, Shqipëria, Shqipëri, Amerika, Argentina, Australija, Australia,
  Austrija, Austria, Österreich, Belgija, Belgium, Bjelorusija, Belarus, Bosna, Bosnia, Hercegovina,
  Republika Srpska, Brazil, Britanija, Britain, Bugarska, Bulgaria, Češka, Czech, Czechia, Danska,
  Denmark, Egipat, Egypt, Emirati, Emirates, Engleska, England, Estonija, Estonia, Finska, Finland,
  Francuska, France, Grčka, Greece, Holandija, Nizozemska, Netherlands, Holland, Hrvatska, Croatia,
  Indija, India, Irska, Ireland, Island, Iceland, Italija, Italia, Italy, Izrael, Israel, Japan,
  Kanada, Canada, Kina, China, Kipar, Cyprus, Kosovo, Kosova, Letonija, Latvia, Litvanija, Lithuania,
  Luksemburg, Luxembourg, Mađarska, Hungary, Makedonija, Macedonia, Malta, Meksiko, Mexico,
  Moldavija, Moldova, Norveška, Norway, Njemačka, Nemačka, Germany, Deutschland, Poljska, Poland,
  Polska, Portugal, Portugalija, Rumunija, Romania, Rusija, Russia, Slovačka, Slovakia, Slovenija,
  Slovenia, Srbija, Serbia, Španija, Spain, España, Švajcarska, Švicarska, Switzerland, Schweiz,
  Švedska, Sweden, Turska, Turkey, Türkiye, Ukrajina, Ukraine, United Kingdom, United States`;

const CITIES = `Beograd, Belgrade, Novi Sad, Niš, Kragujevac, Subotica, Novi Pazar, Užice, Čačak,
  Kraljevo, Prijepolje, Požarevac, Sarajevo, Banja Luka, Mostar, Trebinje, Tuzla, Foča, Brčko, Zagreb,
  Split, Dubrovnik, Osijek, Ljubljana, Maribor, Skoplje, Skopje, Priština, Peć, Tirana, Skadar,
  Shkodër, Bari, Rim, Roma, Milano, Trst, Beč, Wien, Vienna, Berlin, Minhen, München, Frankfurt,
  Cirih, Zürich, Pariz, Paris, London, Budimpešta, Budapest, Istanbul, Moskva, Kijev, New York`;

/** Too short to mean a country among other words. */
const CODES = `AL, AT, BA, BiH, CH, CRO, DE, FR, GB, HR, IT, ITA, MK, RS, RU, SAD, SI, SLO, SRB, TR, UA,
  UAE, UK, US, USA, XK`;

const anyOf = (names: string) => names.split(',').map(fold).join('|');
const ABROAD = new RegExp(`\\b(?:${anyOf(`${COUNTRIES},${CITIES}`)})\\b|^(?:${anyOf(CODES)})$`);

/** Whether these folded words name another country, or a well-known city in one. */
export const isAbroad = (words: string[]) => ABROAD.test(words.join(' '));
