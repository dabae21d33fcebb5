import type { TestServer } from '@pulang/backend/test/test-server'
import type { SampleAccountName } from '@pulang/dev-backend/samples/accounts'
import sql from 'sql-template-tag'

const SAMPLE_ID_QUERIES = {
  listing: sql`SELECT id FROM listings WHERE name = 'Oyen' ORDER BY created_at DESC`,
  adoption: sql`SELECT id FROM listings WHERE adopter_id IS NOT NULL`,
  shelter: sql`SELECT id FROM users WHERE auth_id = 'shelter@pulang.example'`,
  conversation: sql`SELECT id FROM conversations ORDER BY last_sequence DESC`,
  report: sql`SELECT id FROM reports WHERE pet_name = 'Mango'`,
  showcase: sql`SELECT id FROM showcases WHERE is_public`,
  place: sql`SELECT id FROM places WHERE type = 'vet' AND hours IS NOT NULL ORDER BY name`,
  guide: sql`SELECT slug AS id FROM guides WHERE category = 'first_aid' ORDER BY sort_index`,
  article: sql`SELECT id FROM news_articles WHERE is_published ORDER BY published_at`,
  product: sql`SELECT id FROM products WHERE stock > 0 ORDER BY name`,
  order: sql`SELECT id FROM orders WHERE status = 'paid'`,
  moderationCase: sql`SELECT id FROM moderation_cases ORDER BY updated_at DESC`,
}

export type Viewer = SampleAccountName | 'visitor'

/** A path to every screen, by who opens it. `:name` stands for a key of SAMPLE_ID_QUERIES. */
export const SCREEN_PATHS: Partial<Record<Viewer, Record<string, string>>> = {
  visitor: {
    Home: '/',
    Browse: '/pets',
    PetDetail: '/pets/:listing',
    Lister: '/listers/:shelter',
    LostFound: '/lost-found',
    ReportDetail: '/reports/:report',
    SightingEditor: '/reports/:report/sightings/new',
    Directory: '/directory',
    PlaceDetail: '/places/:place',
    NearestVet: '/nearest-vet',
    Learn: '/learn',
    Guide: '/guides/:guide',
    News: '/news',
    Article: '/news/:article',
    Stickers: '/stickers',
    Shop: '/shop',
    Product: '/products/:product',
    SignIn: '/sign-in',
    NotFound: '/no-such-screen',
  },
  adopter: {
    Account: '/account',
    Profile: '/account/profile',
    NotificationSettings: '/account/notifications',
    AdopterCard: '/account/adopter-card',
    BlockedUsers: '/account/blocked',
    Privacy: '/account/privacy',
    DeleteAccount: '/account/delete',
    PendingDeletion: '/account/pending-deletion',
    Favourites: '/favourites',
    SavedSearches: '/saved-searches',
    Notifications: '/notifications',
    Enquiry: '/enquire/report/:report',
    AlertSettings: '/alerts',
    ShowcaseOffer: '/showcases/adopted/:adoption',
    Cart: '/cart',
    Checkout: '/checkout',
    Orders: '/orders',
    Order: '/orders/:order',
  },
  rescuer: {
    MyPets: '/my-pets',
    PetEditor: '/pet-editor/:listing',
    Unsent: '/unsent',
    Inbox: '/inbox',
    Chat: '/chats/:conversation',
    SavedReplies: '/inbox/replies',
    SavedReplyEditor: '/inbox/replies/edit',
    ImportListings: '/import',
    ImportPhotos: '/import/photos',
  },
  owner: {
    MyReports: '/account/reports',
    ReportEditor: '/report/:report',
    ReportChecklist: '/reports/:report/checklist',
    ReportMatches: '/reports/:report/matches',
    ReportSightings: '/reports/:report/sightings',
    Showcases: '/showcases',
    Showcase: '/showcases/:showcase',
    ShowcaseEditor: '/showcase-editor/:showcase',
    CutenessMeter: '/cuteness',
  },
  moderator: {
    ModerationQueue: '/moderation',
    ModerationCase: '/moderation/cases/:moderationCase',
    AccountSearch: '/moderation/accounts',
    AccountStanding: '/moderation/accounts/:shelter',
    AuditLog: '/moderation/audit-log',
  },
  admin: {
    Manage: '/manage',
    ManagePlaces: '/manage/places',
    PlaceEditor: '/manage/places/edit/:place',
    ManageRoles: '/manage/roles',
    ManageGuides: '/manage/guides',
    GuideEditor: '/manage/guides/edit',
    ManageNews: '/manage/news',
    ArticleEditor: '/manage/news/edit?id=:article',
    FeedEditor: '/manage/news/feed',
    ManageProducts: '/manage/products',
    ProductEditor: '/manage/products/edit/:product',
    ManageOrders: '/manage/orders',
    ManageOrder: '/manage/orders/:order',
  },
}

/** Replaces the `:name` in `path`, if it has one, with the id of that sample record. */
export async function resolveSamplePath(database: TestServer['database'], path: string) {
  const name = /:(\w+)/.exec(path)?.[1] as keyof typeof SAMPLE_ID_QUERIES | undefined
  if (!name) return path
  const [record] = await database.queryRows<{ id: string }>(SAMPLE_ID_QUERIES[name])
  if (!record) throw new Error(`The samples have no "${name}" for the path "${path}"`)
  return path.replace(`:${name}`, record.id)
}
