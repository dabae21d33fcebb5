import { createLazyScreen } from '../lazy-screen'
import type { RouteDefinitions } from '../route-definition'

declare module '@/lib/navigation' {
  interface ScreenParams {
    Shop: undefined
    Product: { id: string }
    Cart: undefined
    Checkout: undefined
    Orders: undefined
    Order: { id: string }
    ManageProducts: undefined
    ProductEditor: { id?: string } | undefined
    ManageOrders: undefined
    ManageOrder: { id: string }
  }
}

function loadScreens(): Promise<typeof import('@/screens/shop/shop-screens')> {
  return import('@/screens/shop/shop-screens')
}

export const shopRoutes: RouteDefinitions = {
  Shop: {
    component: createLazyScreen(async () => (await loadScreens()).ShopScreen),
    path: 'shop',
  },
  Product: {
    component: createLazyScreen(async () => (await loadScreens()).ProductScreen),
    path: 'products/:id',
  },
  Cart: {
    component: createLazyScreen(async () => (await loadScreens()).CartScreen),
    path: 'cart',
  },
  Checkout: {
    component: createLazyScreen(async () => (await loadScreens()).CheckoutScreen),
    path: 'checkout',
    requiredRole: 'member',
  },
  Orders: {
    component: createLazyScreen(async () => (await loadScreens()).OrdersScreen),
    path: 'orders',
    requiredRole: 'member',
  },
  Order: {
    component: createLazyScreen(async () => (await loadScreens()).OrderScreen),
    path: 'orders/:id',
    requiredRole: 'member',
  },
  ManageProducts: {
    component: createLazyScreen(async () => (await loadScreens()).ManageProductsScreen),
    path: 'manage/products',
    requiredRole: 'admin',
  },
  ProductEditor: {
    component: createLazyScreen(async () => (await loadScreens()).ProductEditorScreen),
    path: 'manage/products/edit/:id?',
    requiredRole: 'admin',
  },
  ManageOrders: {
    component: createLazyScreen(async () => (await loadScreens()).ManageOrdersScreen),
    path: 'manage/orders',
    requiredRole: 'admin',
  },
  ManageOrder: {
    component: createLazyScreen(async () => (await loadScreens()).ManageOrderScreen),
    path: 'manage/orders/:id',
    requiredRole: 'admin',
  },
}
