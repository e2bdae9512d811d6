// Which adjectives have degrees and an adverb in use. src/grammar/nouns/usage.js tells by their
// kind, and these go against it.

/** They tell what something is like, though they end in -i or are participles. */
export const GRADED = `aggasztó akciós árulkodó bántó baráti bizakodó biztató borzasztó bosszantó
  ciki csábító csillogó csini csóró cuki déli depressziós döntő drámai duci dühítő égető égő egyedi
  egyéni együttműködő elbűvölő elégedett elemi életbevágó elgondolkodtató elképesztő elkeserítő
  elkötelezett elnéző előrelátó elragadó eltérő elutasító emberi érdekfeszítő eredeti érzéki északi
  észbontó fájó fárasztó feldúlt félelemkeltő felkavaró félrevezető felszabadító fenyegető fertőző
  fincsi fojtogató frusztráló gagyi gondoskodó gyakori gyümölcsöző haladó helytálló hétköznapi
  hozzáértő idegesítő igazi ijesztő inspiráló irritáló izgató izgi kapzsi keleti kései késői
  kiábrándító kicsi kielégítő kihívó kimerítő kíváncsi korai körültekintő közeli köznapi
  lebilincselő leereszkedő lehangoló lehengerlő lekezelő lelkesítő lenyűgöző lepukkant lesújtó
  magyar mámorító maradi megalázó megbocsátó megerőltető megértő meggyőző megindító megkapó megnyerő
  megnyugtató megrázó megterhelő megtévesztő megtisztelő megvető mérgező messzi mindennapi nyerő
  nyomasztó nyugati nyugtalanító odaadó óriási ósdi őrjítő örömteli ősi összefüggő összehangolt
  összeszedett összetartó parányi pici pihentető piti pokoli profi pusztító ragyogó régi régimódi
  rémisztő rendkívüli romboló sértő sokkoló sunyi sürgető szenzációs szerteágazó szexi szívmelengető
  szívszorító találó tápláló tartózkodó távoli távolságtartó tisztelettudó tolakodó trendi tuti
  uncsi undorító valódi visszafogott visszahúzódó zaklatott zavaró zsugori`;

/** They have an adverb, but no more or less: ingyenesen. */
export const ABSOLUTE = `adódó aggódó ájult állítólagos anonim átlós automatikus azonos beleegyező
  belső biszexuális bizonyított bizonyos bocsánatkérő bombabiztos csoportos digitális dupla egész
  egybehangzó egyenlő egyenrangú egyező egyforma együttes elektromos elektronikus elkülönített
  előzetes elsődleges eltúlzott eredendő eredő esetleges eszeveszett éves extra fakadó félmeztelen
  feltételes feltételezhető feltétlen figyelmeztető fix folytatólagos folytonos fordított függő
  függőleges garantált genetikus gyanítható halott használt heteroszexuális hidraulikus hivatásos
  holt holtbiztos homoszexuális ideiglenes időszakos ingyenes intravénás ismételt ismétlődő jéghideg
  kapcsolódó kellő kérdő kész kétoldalú kétségtelen kettős kezdődő kibaszott kifejezett kizárólagos
  kőkemény kölcsönös kötelező követő köztudott kristálytiszta kulturális külső manuális másodlagos
  maximális megegyező megelőző meghaladó megkésett meglehetős menetrendszerű mentális méregdrága
  minimális nemleges névleges névtelen orális országos önkéntes örökös páros pofonegyszerű
  potenciális privát regionális részleges sorozatos százalékos százszázalékos szerves szexuális
  sziklaszilárd szüntelen tényleges terjedő tetszőleges többszörös túlnyomó túlságos tűzforró
  utólagos változó végérvényes végleges veszett villámgyors virtuális visszatérő viszonylagos
  vízszintes vonatkozó`;

/** They only sort things into kinds, and have neither. */
export const SORTING = `adott afgán ágyas ajánlott alakú alapfokú álarcos állapotos álló almás alvó
  andalúz anglikán aranyozott ásványvizes aszalt asztmás átellenes átmenő átvehető átvitt
  autodidakta avatott ázott bakteriális balkezes barokk bejegyzett bejövő belga bentlakásos betűs
  bináris biometrikus buddhista céges célzó centis civil családos cseresznyés csillagos csirkés
  csokis csuklyás csukott darált díjas díjnyertes diós diplomás dobozos dohányzó döglött dőlt
  egyéjszakás egyenértékű egyenjogú egyenruhás egyesített egyesült egyetlen egyidős egyirányú
  egykorú egyszemélyes egyszintes éjszakás eldobható elegendő elektromágneses elhunyt eljövendő
  elmondható elmúlt elsőrangú elsőrendű elsőszülött eltelt eltűnt elveszett emeletes említett
  epilepsziás epres érintett értékű érző etióp evangélikus évezredes évszázados fahéjas faragott
  farkaséhes fedett fegyveres fekete-fehér fekvő félárva felfegyverzett felfújható feliratos
  fellelhető felnőttes felsőfokú félszemű feltételezett fenntartott férjes férjezett férőhelyes
  fertőzéses festett fiatalkorú filharmonikus fizetett fizetős foglalt fogyatékos fokos forgó
  formájú fős főtt fúvós füstölgő gerinces germán golyóálló gondolkodású görögkatolikus gügyü
  gyakorló gyermektelen gyógyszeres háborús hajadon hajlandó hajléktalan halas haldokló hallássérült
  hamisított hangszeres harmadfokú hasonlítható határos hátizsákos hátralevő házas hiányzó hírű
  hites hízott hófehér horderejű humanitárius húros húsevő ikes illetékes influenzás infravörös
  internetes írásos írott ismeretes izraelita járulékos jelen jellegű jelmezes jobbkezes jogosult
  jövő junior kakaós kapcsolatos kapható kapucnis karamellás karátos kártyás katolikus kávés
  kénytelen képzelt kerekes keresztes kétnapos kétnyelvű kétsávos kétszemélyes kifejlett kincses
  kiskorú kiszemelt kitalált kiválasztott kómás kombinált koraszülött koronás kovászos környező
  körülvevő köszönhető köteles közelgő köztes lakott látássérült leendő lehető lejárt lekváros
  leprás leszbikus levő lévő lézeres lóerős lopott magán magánjellegű mákos másodfokú másodosztályú
  maszkos mázas megadott megengedett meggyes meghatározott megtalálható megtekinthető megvásárolható
  mentolos méretű mérföldes mindegy mindenható mindentudó molekuláris mozgássérült mozgó muszáj
  muszlim műholdas muzulmán nagykorú nagyságú nagyszámú narancsos netes nettó nevezetű nitro nomád
  nonprofit normál nős nőtlen növekvő nukleáris nyugalmazott nyugdíjas oldalsó órás osztályos
  osztrák öltönyös öngyilkos önkiszolgáló örök örökkévaló örökölt ötcsillagos páncélos páncélozott
  pedofil perces peres rádiós rákos rakott rangidős rangú református repedt republikánus részidős
  részmunkaidős roppant rögzített sebhelyes semmis siket skandináv sonkás sorolható soros sörös
  standard sújtható sült süsü szabadidős szabadnapos szakos szalonnás számítógépes szárított
  származású szemüveges szénsavas szentelt szerszámos szerződéses szilvás színtiszta színű szobás
  szokott szomszédos születendő született található tálib tar társas tárt tejfölös tekinthető
  telefonos telhető terápiás termő tévés tilos tiltott tojásos tolószékes tonhalas tölthető töltött
  túlsó túrós úgynevezett újdonsült uniós üdvözlő ügyeletes üldözött vadiúj vadonatúj választott
  való valószínűsíthető vándorló vaníliás várandós várt vegán végső végzett veleszületett vélt vérző
  vezetékes viktoriánus világháborús visszavezethető vízálló vonalas zárható zsidó`;
