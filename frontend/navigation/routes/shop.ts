import type { Routes } from '../route';

export type ShopRoutes = {
  ProductSearch: { childId?: string } | undefined;
  Product: { id: string };
  ProductReviews: { id: string };
  ProductReviewEditor: { id: string };
  Deals: undefined;
  Saved: undefined;
  Cart: undefined;
  /** One product past the cart, or the cart's `items`, or else all of it. `seen` is the total shown before. */
  Checkout:
    { productId?: string; optionId?: string; qty?: string; items?: string; seen?: string } | undefined;
  Orders: undefined;
  Order: { id: string };
  Return: { id: string };
  AdminProducts: { choose?: 'deal' } | undefined;
  AdminProduct: { id: string } | undefined;
  AdminDeals: undefined;
  AdminDeal: { productId: string; id?: string };
  AdminOrders: undefined;
  AdminOrder: { id: string };
  AdminReturns: undefined;
  AdminRefunds: undefined;
};

export const shopRoutes: Routes<ShopRoutes> = {
  ProductSearch: { path: 'products', load: () => import('@/screens/shop/ProductSearchScreen') },
  Product: { path: 'products/:id', load: () => import('@/screens/shop/ProductScreen') },
  ProductReviews: { path: 'products/:id/reviews', load: () => import('@/screens/shop/ProductReviewsScreen') },
  ProductReviewEditor: {
    path: 'products/:id/review',
    load: () => import('@/screens/shop/ProductReviewEditorScreen'),
  },
  Deals: { path: 'deals', load: () => import('@/screens/shop/DealsScreen') },
  Saved: { path: 'saved', load: () => import('@/screens/shop/SavedScreen') },
  Cart: { path: 'cart', load: () => import('@/screens/shop/CartScreen') },
  Checkout: { path: 'checkout', load: () => import('@/screens/shop/CheckoutScreen') },
  Orders: { path: 'orders', load: () => import('@/screens/shop/OrdersScreen') },
  Order: { path: 'orders/:id', load: () => import('@/screens/shop/OrderScreen') },
  Return: { path: 'orders/:id/return', load: () => import('@/screens/shop/ReturnScreen') },
  AdminProducts: { path: 'admin/products', load: () => import('@/screens/shop/operator/AllProductsScreen') },
  AdminProduct: { path: 'admin/product', load: () => import('@/screens/shop/operator/ProductEditorScreen') },
  AdminDeals: { path: 'admin/deals', load: () => import('@/screens/shop/operator/AllDealsScreen') },
  AdminDeal: {
    path: 'admin/products/:productId/deal',
    load: () => import('@/screens/shop/operator/DealEditorScreen'),
  },
  AdminOrders: { path: 'admin/orders', load: () => import('@/screens/shop/operator/AllOrdersScreen') },
  AdminOrder: { path: 'admin/orders/:id', load: () => import('@/screens/shop/operator/AnyOrderScreen') },
  AdminReturns: { path: 'admin/returns', load: () => import('@/screens/shop/operator/ReturnsScreen') },
  AdminRefunds: { path: 'admin/refunds', load: () => import('@/screens/shop/operator/RefundsScreen') },
};
