import { wordSet } from './sentence';

/**
 * Words of a request that name no place and set no field, though many are an airport's code or a village.
 * A word that is missing here costs a look at the form, never a wrong alert.
 */
export const PLAIN_WORDS = wordSet(`
  a an the my our your his her hers their its it me us you u ur he she they them him that these those there
  here id ill ive wed weve well youre youd youll theyre theyve hes shes thats theres therell itll lets whats
  wheres hows whos am are were be been being have has had having do does doing done dont doesnt did didnt isnt
  arent wasnt havent hasnt can cant cannot could couldnt would wouldnt should shall will wont may might must
  mine ours myself ourselves yourself what which where who whom whose how why because cause cuz since though
  although however unless whether else much many more most few both each every other others another same such
  several lot lots bit couple bunch enough something anything nothing everything someone anyone everyone
  somebody anybody everybody nobody thing things stuff somewhere anywhere everywhere nowhere wherever whatever
  whichever never always often usually sometimes ever again also too very really quite pretty super absolutely
  definitely totally actually basically honestly simply maybe perhaps probably possibly hopefully exactly
  roughly approx approximately currently finally recently already still yet even now soon later earlier
  instead otherwise anyway together rather almost especially specifically strictly urgently badly desperately
  quickly right straight immediately ahead along across away abroad down near close far upon towards except
  excluding including included counting like plus minus per least above beneath past ago following previous upcoming

  hi hii hey heya hiya hello hallo howdy yo greetings dear ok okay alright yes yeah yep yup sure oh ah um hmm
  wow hay thank thx cheers sorry kindly sir madam dude bro buddy guys folks bot copilot lol haha btw etc

  want wants wanted wanting wanna need needs needed needing require required love loved wish hope hoping hoped
  prefer preferred preference plan planning planned plans try trying tried look looks looking find finding
  found search searching searches seek seeking show tell let know notify notified notification alert alerts
  ping message text email warn remind watch watching track tracking monitor follow check checking set create
  make making made add keep eye get getting got gotten go going gone went gonna gotta imma come coming fly
  flies flown flew travel travels travelling traveling travelled traveled head heading headed leave leaves
  left depart departs departure departures arrive arrives arriving arrival land landing take takes taking
  taken took book books booking booked reserve reservation arrange organize organise schedule buy buying
  purchase pay paying spend spending afford save saved saving stay staying see seeing seen visit visiting meet
  meeting meetings attend attending catch use using help helping assist assistance give send escape flee
  explore exploring discover relax unwind ski skiing surf eat run drop dropping fall falling dip dips hits
  reaches start starts starting begin begins beginning end ends ending live lives living based located stuck
  work works working move moving celebrate celebrating join able think thinking thought wonder wondering
  consider considering interested curious dream dreaming dreamed dreamt hear heard say says said ask asking
  mean feel feeling seem seems sound sounds care mind matter matters recommend recommendations suggest
  suggestions provide compare choose pick decide decided put bring bringing treat surprise enjoy fancy manage
  happen happens become becomes comes reach hop jump grab hook sort pull figure call called wait turn
  appreciate appreciated understand believe guess bet suppose supposed willing ready happy glad excited keen
  open free busy tired sick bored married

  trip trips holiday holidays vacation vacations vacay getaway getaways break honeymoon journey route tour
  adventure excursion voyage retreat package packages itinerary airfare airfares plane planes air airline seat
  seats seating tix deal deals offer offers offering price prices priced pricing cost costs costing sale
  bargain discount option options possibilities availability information info details way ways haul outbound
  inbound origin destination destinations location point place places spot city cities town country home house
  world money cash funds tops limit cap range total business leisure pleasure fun wedding conference birthday
  anniversary party stag hen festival concert game match funeral reunion graduation interview internship job
  school college university event emergency occasion life one ones include includes offered giving kinda sorta
  anyways yea ideal change changes ride purchasing fit fits suit suits strict closest nearest nicest best
  easiest easy quickest fastest soonest whilst prob thatd view list round inquire enquire shouldnt charge
  request guy company afterwards once unlimited concern focus bus train car drive weather agent agency service
  site app online please pleased perfectly particular family friend friends people person idea question chance
  case kind type name number rest reason problem

  good better great fine perfect awesome amazing wonderful fantastic excellent lovely beautiful cool sweet
  special low lower lowest cheaper cheaply inexpensive affordable reasonable decent tight expensive pricey
  quick fast short long longer shorter little small big huge whole entire full real important urgent possible
  available flexible flexibility exact specific certain different extra minimum min new old warm hot cold
  sunny romantic relaxing exotic own due tho thou pronto stat quicker congrats hmmm ooh omg ugh yay ta mate
  pal bud hun honey thankyou alot wan wana gona lemme gimme dunno wud cud shud sth smth tbh imo fyi idk ty tx
  poss pref deets savings budgeted spare blow stretch splurge splash worth value saver cheapo steal promo
  voucher bound jetting zip pop nip sail cruise hike hiking dive diving swim shop shopping sightseeing chill
  study studying teach volunteer compete perform photograph research write writing read finish finished
  preferable wished liking fancied thinks knows gets gives given gave told asked feels kept keeping letting
  notifying informed inform update updates updated tracker tracked watched monitoring alerted searched checked
  goes looked whenever sometime someday everyday anyhow somehow cheapish pricier dearer fairly reasonably
  relatively slightly somewhat mostly mainly largely truly surely clearly obviously luckily unfortunately
  sadly happily eventually originally initially previously normally generally particularly necessarily
  certainly precisely entirely completely fully nearly barely hardly merely solely gorgeous stunning charming
  cosy cozy quiet calm peaceful exciting epic incredible terrific brilliant fab tropical chilly snowy scenic
  historic famous popular favourite favorite usual regular normal standard basic simple annual yearly deserved
  overdue spontaneous final main major minor mini tiny beach sun snow sunshine mountains coast island islands
  capital national international domestic north south east west central last first second third half middle
  earliest latest eve year years month months week weeks weekend weekends day days night nights time times
  date dates moment minute period through ish outta frm fro form til ex notice classic

  m s d youve ll ve re itd ya yah nah aw ahh ahhh hehe em wil course board boarding intend intending tend likely expect expected
  expecting personally choice part accept acceptable suitable results allow allows depending depends regarding preferences
  airplane aeroplane local overseas onto prepared sooner came tagging hail aka hang represent serious importantly crazy bad
  awful terrible mention detail answer set setting commence commencing embark takeoff select selected interest desire desired
  locate obtain secure proceed scheduled arrangements reservations bookings necessary convenient comfortable plenty
  remaining choices heads used spent confirm favour favor accordingly itself nicer absolute worries nope oops hm umm whatcha watcha tryna
  onward flexi gig marathon lmk aint theyll whatve meh`);
