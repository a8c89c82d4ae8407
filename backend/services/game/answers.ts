/** Everyday words without names or anything hurtful. The choice is model-labelled. */
export const ANSWERS: readonly string[] = `
  aarde actie adres afval afwas agent akker alarm album anker appel april arena arend aroma atlas
  avond azijn baard baken balie banjo basis beeld beest begin beker beton beurs beurt bever bezem
  bezig bijna bizon blaar blaas blauw bloei bloem blond bocht bodem boete bonus boord boter boven
  braaf brand breed brein breuk brief bries broek broer brons brood bruid bruin buren buurt cacao
  cello chaos clown coach dadel datum decor deken delen delta depot dicht dieet diner disco dorst
  draad draai draak drama drang droog droom druif duwen dwars dweil effen eigen einde eland
  emmer engel enkel enorm ernst etage extra fabel fauna feest fiets firma fjord flink flora fluit
  folie fonds forel forum fraai friet front fruit fusie gazon gebak gebit gedoe geest gelei geluk
  gemak genie genot getal getij gevel gewas gewei gezag gezin giraf glans gloed graad graaf graag
  graan graat grens griep grill groei groen groep groet grond groot gruis gunst haard haast hagel
  haken halen hallo halte hamer hapje haven haver hekel hemel hitte hobby hoera hoeve hoofd hoorn
  horen hotel hulde humor huren icoon idool ijsco ijsje ijver ijzer index innig inzet ivoor jacht
  jager jarig jawel jeans jeugd juist kaars kaart kabel kader kajak kamer kapel karma kassa kater
  kegel kerel kerst ketel keten keuze kever kiosk klaar klank klant kleed klein kleur klomp kloof
  kluis knaap knoop knots koala koers koets koken komen komma koord kopen koper kopie koren korst
  kraag kraai kraak kraam kraan krant kreet krijt kring kroon kruid kruik kruis kunst kwark kwart
  kwast kwiek kwijt laars label laden lader lager laken laser lasso laten later leeuw lelie lenen
  lenig lente lepel leren leuze leven lever lezen lezer licht lijst linde links loket loods lopen
  loper lotus lucht lunch maand maart macht magie magma maken mango markt matig media meest meeuw
  menen merel meten meter metro mixer model molen motor motto naald naast nacht nagel negen nevel
  niets nieuw nobel nodig noord oever olijf omweg onder oogst opera optie opzet orgel otter ouder
  ovaal paard paars pacht pakje palet panda parel pasta patat pauze pegel peper piano piste pizza
  plaat plank plant plein ploeg plons pluim pluis polka poort prent prijs prima prins proef prooi
  proza pruik pruim pupil puree radar raden radio rails raken rally rapen ratel recht reden reeks
  regel regen regio rente reuze riant rijst ritme robot roest roman ronde route rover rozet rugby
  saldo salon salsa samen sapje sauna schat schep schim schip schok schop schot schub score serie
  sfeer sjaal slaan slaap slang slank slede sleur sloep sloot sluis slurf smaak smoes snaar snack
  snoek snoep snoer snuit sober spaak spade speld spier spijt spion spits spoed spons spook spoor
  sport sprei staaf staal staan staat stage stand stang start steeg steek steel steen steil steun
  stier stift stijl stoel stoep stoer stolp stomp stoom storm strak strik strip stuur taart tabel
  tafel takel tante tarwe teder tegel tegen teken tekst tempo tenor tenue terug thema thuis tiara
  titel tocht toets tonen toren tosti totem tover traan trede trein trend troef troep troon trots
  trouw truck uitje uniek vaart vacht vader vaker varen veter vezel video villa vinyl viool visie
  visum vlaag vlaai vlees vlieg vlijt vloed vloer vloot vocht vogel vorst vraag vrede vroeg vrouw
  vuist vurig waard wacht wafel wagen waken water wazig wegen weide weten weven wezen wijze winst
  woest wonen woord zacht zadel zagen zaken zalig zebra zegel zegen zeker zenuw zetel zeven zicht
  zomer zucht zusje zwaai zwaan zwaar zwart zwerm zwoel
`
  .trim()
  .split(/\s+/);
