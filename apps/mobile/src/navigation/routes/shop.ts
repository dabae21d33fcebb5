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

export const shopRoutes: RouteDefinitions = {
  Shop: {
    component: createLazyScreen(async () => (await import('@/screens/shop/ShopScreen')).ShopScreen),
    path: 'shop',
  },
  Product: {
    component: createLazyScreen(
      async () => (await import('@/screens/shop/ProductScreen')).ProductScreen,
    ),
    path: 'products/:id',
  },
  Cart: {
    component: createLazyScreen(async () => (await import('@/screens/shop/CartScreen')).CartScreen),
    path: 'cart',
  },
  Checkout: {
    component: createLazyScreen(
      async () => (await import('@/screens/shop/CheckoutScreen')).CheckoutScreen,
    ),
    path: 'checkout',
    requiredRole: 'member',
  },
  Orders: {
    component: createLazyScreen(
      async () => (await import('@/screens/shop/OrdersScreen')).OrdersScreen,
    ),
    path: 'orders',
    requiredRole: 'member',
  },
  Order: {
    component: createLazyScreen(
      async () => (await import('@/screens/shop/OrderScreen')).OrderScreen,
    ),
    path: 'orders/:id',
    requiredRole: 'member',
  },
  ManageProducts: {
    component: createLazyScreen(
      async () => (await import('@/screens/shop/ManageProductsScreen')).ManageProductsScreen,
    ),
    path: 'manage/products',
    requiredRole: 'admin',
  },
  ProductEditor: {
    component: createLazyScreen(
      async () => (await import('@/screens/shop/ProductEditorScreen')).ProductEditorScreen,
    ),
    path: 'manage/products/edit/:id?',
    requiredRole: 'admin',
  },
  ManageOrders: {
    component: createLazyScreen(
      async () => (await import('@/screens/shop/ManageOrdersScreen')).ManageOrdersScreen,
    ),
    path: 'manage/orders',
    requiredRole: 'admin',
  },
  ManageOrder: {
    component: createLazyScreen(
      async () => (await import('@/screens/shop/ManageOrderScreen')).ManageOrderScreen,
    ),
    path: 'manage/orders/:id',
    requiredRole: 'admin',
  },
}
