import { SERVICE_AREA } from "../domain/service-area.js";
import { isolateText } from "../domain/text.js";

const SERVICE_NAMES = {
  en: { tow: "tow", cargo: "cargo", furniture: "furniture" },
  ar: { tow: "ونش", cargo: "نقل بضائع", furniture: "نقل أثاث" }
};

const formatPrice = (price) => `${SERVICE_AREA.currencySymbol}${price}`;
const formatArabicPrice = (price) => `${price}\u00A0${SERVICE_AREA.currencySymbol}`;

const ENGLISH_TEXTS = {
  newRequest: ({ service, distanceKm, price }) => ({
    title: `New ${SERVICE_NAMES.en[service]} request`,
    body: `${distanceKm} km away, estimated at ${formatPrice(price)}. Send your offer now.`
  }),
  searchStarted: () => ({
    title: "Finding your driver",
    body: "Your scheduled request is now open to nearby drivers."
  }),
  newOffer: ({ driverName, price, etaMin }) => ({
    title: `New offer: ${formatPrice(price)}`,
    body: `${isolateText(driverName)} can reach you in ${etaMin} min.`
  }),
  driverAssigned: ({ driverName, price }) => ({
    title: "Your driver is confirmed",
    body: `${isolateText(driverName)} will do the job for ${formatPrice(price)}.`
  }),
  driverReplaced: ({ driverName, price }) => ({
    title: "You have a new driver",
    body: `${isolateText(driverName)} is taking over. The price stays ${formatPrice(price)}.`
  }),
  jobAssigned: ({ service, price }) => ({
    title: "The job is yours",
    body: `A ${SERVICE_NAMES.en[service]} job for ${formatPrice(price)}. Tap to see the pickup.`
  }),
  jobRemoved: () => ({
    title: "Job reassigned",
    body: "Support gave your job to another driver. You can take new requests."
  }),
  driverEnRoute: ({ driverName }) => ({
    title: "Your driver is on the way",
    body: `Follow ${isolateText(driverName)} on the map.`
  }),
  driverArrived: ({ driverName }) => ({
    title: "Your driver has arrived",
    body: `${isolateText(driverName)} is at the pickup point.`
  }),
  jobStarted: () => ({
    title: "Your job has started",
    body: "The driver is heading to the drop-off."
  }),
  jobCompleted: ({ price }) => ({
    title: "Job completed",
    body: `Pay the driver ${formatPrice(price)}, then tell us how it went.`
  }),
  jobExpired: () => ({
    title: "No driver found",
    body: "Your request expired because no driver was available. Tap to try again."
  }),
  cancelledByCustomer: () => ({
    title: "The customer cancelled",
    body: "No need to go to the pickup. You can take new requests."
  }),
  cancelledByDriver: () => ({
    title: "Your driver cancelled",
    body: "There is no fee. Tap to find another driver."
  }),
  cancelledByAgent: () => ({
    title: "Support cancelled the job",
    body: "Tap to see the reason."
  }),
  userMessage: ({ senderName, previews }) => ({ title: senderName, body: previews.en }),
  supportRequest: ({ senderName, previews }) => ({
    title: `Support message from ${isolateText(senderName)}`,
    body: previews.en
  }),
  supportReply: ({ previews }) => ({ title: "Shayyal support", body: previews.en })
};

const ARABIC_PLURAL_RULES = new Intl.PluralRules("ar");

/** Returns the genitive form, which follows a preposition. */
function formatArabicMinutes(minuteCount) {
  const forms = { one: "دقيقة", two: "دقيقتين", few: `${minuteCount} دقائق` };
  return forms[ARABIC_PLURAL_RULES.select(minuteCount)] ?? `${minuteCount} دقيقة`;
}

const ARABIC_TEXTS = {
  newRequest: ({ service, distanceKm, price }) => ({
    title: `طلب ${SERVICE_NAMES.ar[service]} قريب منك`,
    body: `على بُعد ${distanceKm} كم، والسعر التقديري ${formatArabicPrice(price)}. قدّم عرضك الآن.`
  }),
  searchStarted: () => ({
    title: "نبحث لك عن سائق",
    body: "اقترب موعد طلبك، وأرسلناه إلى السائقين القريبين."
  }),
  newOffer: ({ driverName, price, etaMin }) => ({
    title: `وصلك عرض بسعر ${formatArabicPrice(price)}`,
    body: `يصلك ${isolateText(driverName)} خلال ${formatArabicMinutes(etaMin)}.`
  }),
  driverAssigned: ({ driverName, price }) => ({
    title: "تم تأكيد السائق",
    body: `سيتولّى ${isolateText(driverName)} طلبك بسعر ${formatArabicPrice(price)}.`
  }),
  driverReplaced: ({ driverName, price }) => ({
    title: "تغيّر سائق طلبك",
    body: `سيتولّى ${isolateText(driverName)} طلبك بالسعر نفسه: ${formatArabicPrice(price)}.`
  }),
  jobAssigned: ({ service, price }) => ({
    title: "أُسندت إليك مهمة",
    body: `مهمة ${SERVICE_NAMES.ar[service]} بسعر ${formatArabicPrice(price)}. اضغط لعرض نقطة التحميل.`
  }),
  jobRemoved: () => ({
    title: "نُقلت المهمة",
    body: "نقل فريق الدعم المهمة إلى سائق آخر. يمكنك استقبال طلبات جديدة."
  }),
  driverEnRoute: ({ driverName }) => ({
    title: "السائق في الطريق إليك",
    body: `تابع موقع ${isolateText(driverName)} على الخريطة.`
  }),
  driverArrived: ({ driverName }) => ({
    title: "وصل السائق",
    body: `ينتظرك ${isolateText(driverName)} عند نقطة التحميل.`
  }),
  jobStarted: () => ({
    title: "بدأ النقل",
    body: "السائق في طريقه إلى نقطة التسليم."
  }),
  jobCompleted: ({ price }) => ({
    title: "اكتمل طلبك",
    body: `ادفع للسائق ${formatArabicPrice(price)}، ثم قيّم تجربتك.`
  }),
  jobExpired: () => ({
    title: "لم نجد سائقًا",
    body: "انتهت مهلة البحث ولم يتوفّر أي سائق. اضغط للمحاولة من جديد."
  }),
  cancelledByCustomer: () => ({
    title: "ألغى الزبون الطلب",
    body: "لا داعي للتوجّه إليه. يمكنك استقبال طلبات جديدة."
  }),
  cancelledByDriver: () => ({
    title: "ألغى السائق الطلب",
    body: "لن تدفع شيئًا. اضغط للبحث عن سائق آخر."
  }),
  cancelledByAgent: () => ({
    title: "ألغى فريق الدعم الطلب",
    body: "اضغط لمعرفة السبب."
  }),
  userMessage: ({ senderName, previews }) => ({ title: senderName, body: previews.ar }),
  supportRequest: ({ senderName, previews }) => ({
    title: `رسالة إلى الدعم من ${isolateText(senderName)}`,
    body: previews.ar
  }),
  supportReply: ({ previews }) => ({ title: "دعم شيّال", body: previews.ar })
};

/** Functions from a notification's `values` to its `{title, body}`, by language and `textKey`. */
export const TEXTS_BY_LANGUAGE = { en: ENGLISH_TEXTS, ar: ARABIC_TEXTS };
