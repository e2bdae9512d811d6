// Which adjectives have degrees and an adverb in use. src/grammar/nouns/usage.js tells by their
// kind, and these go against it.

/** They tell what something is like, though they end in -i, are participles or the like. */
export const GRADED = `abnormális absztrakt aggasztó agyafúrt agyalágyult agyatlan ajánlott akciós
  aktuális akut alapvető alávaló áldott alkalmatlan állandó állott álmatlan alsó alsóbbrendű álszent
  angolos antidemokratikus antiszociális apró ártalmatlan ártatlan árulkodó átfogó átgondolatlan
  átkozott átlátszó azúrkék balszerencsés bántó baráti becsmérlő beesett befejezetlen beképzelt
  belevaló belső bénító bevett bizakodó bizalmatlan bizonyos biztató bohó bonyolult borult borzasztó
  bosszantó bő bőkezű brutális bunkó burkolt buzgó ciki cinikus citromos civilizált csábító csajos
  csalódott csapnivaló cseles csicsás csillogó csini csípős csiszolatlan csóró csúszós cuki dagadt
  déli demokratikus depressziós derűlátó derült dicső dicsőséges diktatórikus dinamikus diszkrét
  dolgos döbbenetes dögös döntő dörzsölt drámai drasztikus duci duzzadt dühítő dühödt edzett égető
  egoista égő egyedi egyedülálló egyéni egyenletes egyértelmű egyetemes egyhangú egyoldalú egységes
  együgyű együttérző együttműködő egzotikus elavult elbűvölő elcsépelt eldugott elégedetlen
  elégedett elemi életbevágó élethű életlen elfogadott elfoglalt elfogult elgondolkodtató
  elhagyatott elhagyott elhamarkodott elhanyagolt elhivatott elhízott elismert elkényeztetett
  elképesztő elkeseredett elkeserítő elkötelezett ellenálló ellentmondásos elmaradott elmosódott
  elnéző előkelő előrehaladott előrelátó elragadó elsöprő elszánt elszigetelt elterjedt eltérő
  eltökélt elutasító elveszett elvetemült elvont emberes emberi emelkedett emocionális
  energiatakarékos energikus engedetlen épelméjű epikus érdekelt érdekfeszítő eredeti éretlen érett
  érintetlen érintett erotikus erőltetett értelmetlen érzéketlen érzéki esetlen északi észbontó
  eszement eszméletlen esztétikus etikus fájó fakó fanatikus fantasztikus fáradt faragatlan fárasztó
  fegyelmezett fejlett fejlődésképes feldúlt félelemkeltő felelős felemelő felháborító felháborodott
  felkavaró félkegyelmű felkészült félős félreeső félrevezető felső felsőbbrendű felszabadító
  feltűnő feminista feneketlen fenomenális fenyegető fényűző fertőző fertőzött feszült feudális
  figyelmetlen fincsi fitt fiús fojtogató fokhagymás fokozott formális forró forrófejű fő frankó
  frusztráló frusztrált funkcionális független fülbemászó fülledt gagyi gázos gigantikus globális
  gondatlan gondoskodó gondozott gyagyás gyakori gyakorlott gyanakvó gyönyörű gyümölcsöző gyűrött
  hagymás hajlandó haladó hallatlan harmonikus hasonló használatos használt hatalmas határozott
  hátborzongató hazudós helyénvaló helytálló hétköznapi hiábavaló hidegvérű higgadt hipnotikus
  hírhedt hisztérikus hisztis hitetlen hiú hivatott hízelgő hosszú hozzáértő humanista huncut húzós
  hű ideális idegbeteg idegesítő idillikus ifjú igazi ijedt ijesztő illegális illendő illetékes
  illetlen illő indokolatlan indokolt informális ingerült inspiráló intellektuális ironikus
  irracionális irritáló ismeretlen ismerős ismert istenfélő iszonyú izgató izgatott izgi izzadt
  jellemző jó jóindulatú jókedvű jóképű jómódú jóravaló jószívű jóvágású jövedelmező kanos kaotikus
  káprázatos kapzsi karcsú karizmatikus katasztrofális kedvelt kedvező kegyetlen kegyvesztett keleti
  kellemetlen keményfejű kényelmetlen kényszeres képmutató képzett keresett kései keserű késő késői
  kétbalkezes kétballábas kétségbeejtő kétségbeesett kétséges kétszínű kézenfekvő kiábrándító kicsi
  kidolgozott kiegyensúlyozott kielégítő kiemelkedő kiemelt kietlen kifejezett kifejező kifinomult
  kifizetődő kihalt kihívó kimagasló kíméletlen kimerítő kimerült kínzó kispénzű kisstílű kitartó
  kiterjedt kitűnő kiváló kíváncsi klasszikus kolosszális komikus kompakt komplett komplikált
  konkrét kontinentális kopott korai korhű korlátolt korlátozott korrekt korrupt könnyelmű könnyű
  körmönfont környezetbarát környezettudatos körültekintő kőszívű kötelességtudó közeli közhelyes
  közismert közkedvelt köznapi közveszélyes közvetett közvetlen kritikus krónikus különböző lányos
  lassú lebilincselő leereszkedő legális lehangoló lehangolt lehengerlő lekezelő lélegzetelállító
  lelkesítő lelketlen lenyűgöző lepukkant lesújtó levert liberális lineáris logikus lojális lökött
  mágikus magyar mámorító mániás maradandó maradi márkás mechanikus meddő megalapozott megalázó
  megbecsült megbocsátó megdöbbentő megérdemelt megerőltető megértő megfelelő megfontolt
  meggondolatlan meggyőző meghatározó meghatott meghitt megindító megkapó meglepett meglepő megnyerő
  megnyugtató megoldatlan megrázó megrögzött megsemmisítő megszállott megszokott megterhelő
  megtévesztő megtisztelő megtört megvető megviselt melankolikus méltatlan méltó méltóságos menő
  méretes mérgező mérsékelt messzemenő messzi mindennapi misztikus mitikus mogyorós mohó
  monumentális morális mosolygó mozdulatlan működőképes művelt művészi nacionalista nagyképű
  nagylelkű nagyszabású nagyszájú nagyvonalú napsütéses narancssárga náthás necces nett neveletlen
  normális nosztalgikus nyálas nyamvadt nyerő nyílt nyilvánvaló nyitott nyomasztó nyomorult nyomós
  nyugati nyugodt nyugtalanító odaadó ódivatú olcsó olvasott optimális optimista organikus óriási
  ósdi otthonos óvatlan önálló önelégült önfejű önpusztító öntelt öntudatlan önzetlen önző ördögi
  őrjítő örömteli őrületes őrült ősi összefüggő összehangolt összeszedett összetartó összetett
  ösztönző ötletes paranoiás parányi párás páratlan pártatlan példaértékű pesszimista petyhüdt piás
  pici pihentető piti pofás pokoli pontatlan populista praktikus problémás professzionális profi
  puccos pusztító racionális radikális rágós ragyogó rapszodikus rasszista rátermett rázós reális
  régi régimódi rejtett rekedt reményvesztett rémisztő rémült rendellenes rendetlen rendezett
  rendhagyó rendkívüli retkes riasztó rizikós rohadt rohamos romantikus romboló romlott ropogós
  rosszindulatú rosszkedvű rothadt rögös rögtönzött rövidlátó rút sajtos sápadt sármos savanyú
  semmitmondó sértetlen sértő sérült sírós sokkoló sokoldalú sorsdöntő sötét speciális specifikus
  spirituális statikus stresszes sugárzó sunyi süket sürgető sűrű szaftos számottevő szarkasztikus
  szaros szégyellős szemrevaló szent szentimentális szenzációs szerteágazó szerves szervezett
  szétszórt szexi szigorú szimbolikus szimmetrikus szimpatikus szívmelengető szívós szívszorító
  szkeptikus szociális szokatlan szomorú szórakozott szórakoztató szörnyű szúrós szürreális találó
  talpraesett támogatott tanult tapasztalatlan tapasztalt tapintatlan tápláló tartózkodó távoli
  távolságtartó tékozló telt tengerkék terméketlen természetellenes tipikus tisztázatlan
  tiszteletlen tiszteletreméltó tisztelettudó tolakodó totális toxikus tökéletlen tökkelütött tökös
  tömött törekvő törvényellenes törvénytisztelő tradicionális tragikus traumatikus trendi trükkös
  tudatlan túlbuzgó túlsúlyos túlterhelt túlzó túlzott tuti tündöklő türelmetlen udvariatlan uncsi
  undorító univerzális utópisztikus ügyetlen ütődött ütős vakító vakmerő valódi válogatós valószínű
  váratlan védett véletlen vendégszerető vérengző veszélyeztetett vészes vészjósló veszteséges
  világhírű virágzó visszafogott visszahúzódó visszataszító vitatott vizuális vonzó zaklatott
  zárkózott zárt zavaró zavarodott zavart zseniális zsírszegény zsúfolt zsugori züllött zűrös`;

/** They have an adverb, but no more or less: ingyenesen. */
export const ABSOLUTE = `adódó aggódó ájult állítólagos álmodozó anonim átlós automatikus azonos
  balkezes beleegyező biszexuális bizonyított bocsánatkérő bombabiztos csoportos digitális dőlt
  dupla egész egybehangzó egyenlő egyenrangú egyetértő egyező egyforma együttes elegendő elektromos
  elektronikus elkülönített előzetes elsődleges elsőrangú eltúlzott eredendő eredő értetődő
  esetleges eszeveszett éves extra fakadó fegyveres fekete-fehér félmeztelen feltételes
  feltételezhető feltétlen figyelmeztető fix folytatólagos folytonos fordított függő függőleges
  garantált genetikus gyanítható gyermektelen gyógyszeres halott heteroszexuális hidraulikus
  hivatásos hófehér holt holtbiztos homoszexuális ideiglenes időszakos ingyenes intravénás írásos
  ismételt ismétlődő jéghideg jobbkezes jogosult kapcsolatos kapcsolódó kellő kérdő kész kétnyelvű
  kétoldalú kétségtelen kettős kezdődő kibaszott kiskorú kiterjedő kizáró kizárólagos kőkemény
  kölcsönös köszönhető kötelező kötődő követő köztudott kristálytiszta kulturális külső manuális
  másodlagos maximális megegyező megelőző meghaladó meghatározott megkésett meglehetős
  menetrendszerű mentális méregdrága minimális nemleges névleges névtelen nőtlen orális országos
  önkéntes örökös páros pofonegyszerű potenciális privát regionális részleges soros sorozatos
  számítógépes százalékos százszázalékos szexuális sziklaszilárd szüntelen tényleges terjedő
  tetszőleges többszörös túlnyomó túlságos tűzforró utólagos valószínűsíthető változó várandós
  védekező végérvényes végleges veszett villámgyors virtuális visszatérő visszavezethető
  viszonylagos vízszintes vonatkozó`;

/** They only sort things into kinds, and have neither. */
export const SORTING = `adott afgán ágyas alakú alapfokú álarcos állapotos álló almás alvó andalúz
  anglikán aranyozott ásványvizes aszalt asztmás átellenes átmenő átvehető átvitt autodidakta
  avatott ázott bakteriális barokk bejegyzett bejövő belga bentlakásos betűs bináris biometrikus
  buddhista céges célzó centis civil családos cseresznyés csillagos csirkés csokis csuklyás csukott
  darált díjas díjnyertes diós diplomás dobozos dohányzó döglött egyéjszakás egyenértékű egyenjogú
  egyenruhás egyesített egyesült egyetlen egyidős egyirányú egykorú egyszemélyes egyszintes éjszakás
  eldobható elektromágneses elhunyt eljövendő elmondható elmúlt elsőrendű elsőszülött eltelt eltűnt
  emeletes említett epilepsziás epres értékű érző etióp evangélikus évezredes évszázados fahéjas
  faragott farkaséhes fedett fekvő félárva felfegyverzett felfújható feliratos fellelhető felnőttes
  felsőfokú félszemű feltételezett fenntartott férjes férjezett férőhelyes fertőzéses festett
  fiatalkorú filharmonikus fizetett fizetős foglalt fogyatékos fokos forgó formájú fős főtt fúvós
  füstölgő gerinces germán golyóálló gondolkodású görögkatolikus gügyü gyakorló háborús hajadon
  hajléktalan halas haldokló hallássérült hamisított hangszeres harmadfokú hasonlítható határos
  hátizsákos hátralevő házas hiányzó hírű hites hízott horderejű humanitárius húros húsevő ikes
  influenzás infravörös internetes írott ismeretes izraelita járulékos jelen jellegű jelmezes jövő
  junior kakaós kapható kapucnis karamellás karátos kártyás katolikus kávés kénytelen képzelt
  kerekes keresztes kétnapos kétsávos kétszemélyes kifejlett kincses kiszemelt kitalált kiválasztott
  kómás kombinált koraszülött koronás kovászos környező körülvevő köteles közelgő köztes lakott
  látássérült leendő lehető lejárt lekváros leprás leszbikus levő lévő lézeres lóerős lopott magán
  magánjellegű mákos másodfokú másodosztályú maszkos mázas megadott megengedett meggyes megtalálható
  megtekinthető megvásárolható mentolos méretű mérföldes mindegy mindenható mindentudó molekuláris
  mozgássérült mozgó muszáj muszlim muzulmán műholdas nagykorú nagyságú nagyszámú narancsos netes
  nettó nevezetű nitro nomád nonprofit normál nős növekvő nukleáris nyugalmazott nyugdíjas oldalsó
  órás osztályos osztrák öltönyös öngyilkos önkiszolgáló örök örökkévaló örökölt ötcsillagos
  páncélos páncélozott pedofil perces peres rádiós rákos rakott rangidős rangú református repedt
  republikánus részidős részmunkaidős roppant rögzített sebhelyes semmis siket skandináv sonkás
  sorolható sörös standard sújtható sült süsü szabadidős szabadnapos szakos szalonnás szárított
  származású szemüveges szénsavas szentelt szerszámos szerződéses szilvás színtiszta színű szobás
  szokott szomszédos születendő született található tálib tar társas tárt tejfölös tekinthető
  telefonos telhető terápiás termő tévés tilos tiltott tojásos tolószékes tonhalas tölthető töltött
  túlsó túrós úgynevezett újdonsült uniós üdvözlő ügyeletes üldözött vadiúj vadonatúj választott
  való vándorló vaníliás várt vegán végső végzett veleszületett vélt vérző vezetékes viktoriánus
  világháborús vízálló vonalas zárható zsidó`;
