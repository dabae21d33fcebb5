-- A product's photo has no owner, so it outlives the account that uploaded it.
ALTER TABLE photos ALTER COLUMN owner_id DROP NOT NULL;

CREATE TABLE products (
  id uuid PRIMARY KEY,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
  description text NOT NULL,
  price_sen integer NOT NULL CHECK (price_sen > 0),
  donation_sen integer NOT NULL CHECK (donation_sen BETWEEN 0 AND price_sen),
  -- Units that can be ordered now. Units held by orders are already subtracted.
  stock integer NOT NULL CHECK (stock >= 0),
  photo_id uuid NOT NULL REFERENCES photos,
  is_listed boolean NOT NULL,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX products_created_index ON products (created_at, id);
CREATE INDEX products_photo_index ON products (photo_id);

CREATE TABLE orders (
  id uuid PRIMARY KEY,
  number integer GENERATED ALWAYS AS IDENTITY (START WITH 1001) UNIQUE,
  -- Accounting records outlive the buyer's account.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'paid', 'failed', 'shipped', 'cancelled')),
  failure_reason text CHECK (failure_reason IN ('declined', 'expired', 'gateway_error')),
  holds_stock boolean NOT NULL DEFAULT true,
  attention_reasons text[] NOT NULL DEFAULT '{}',
  total_sen integer NOT NULL CHECK (total_sen > 0),
  donation_sen integer NOT NULL CHECK (donation_sen BETWEEN 0 AND total_sen),
  shipping jsonb,
  receipt_email text,
  is_receipt_sent boolean NOT NULL DEFAULT false,
  payment_ref text UNIQUE,
  payment_url text,
  next_lookup_at timestamptz(3),
  courier text,
  tracking_number text,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  paid_at timestamptz(3),
  shipped_at timestamptz(3),
  -- A paid order holds no stock when its payment arrived after the stock was sold again.
  CONSTRAINT orders_stock_check
    CHECK (status = 'paid' OR holds_stock = (status IN ('pending', 'shipped'))),
  CONSTRAINT orders_paid_check CHECK (status NOT IN ('paid', 'shipped') OR paid_at IS NOT NULL)
);
CREATE INDEX orders_user_index ON orders (user_id, created_at, id);
CREATE INDEX orders_created_index ON orders (created_at, id);
CREATE INDEX orders_status_index ON orders (status, created_at, id);
CREATE INDEX orders_attention_index ON orders (created_at, id) WHERE attention_reasons <> '{}';
CREATE INDEX orders_lookup_index ON orders (next_lookup_at) WHERE next_lookup_at IS NOT NULL;

-- The name and amounts are copied from the product when the order is placed.
CREATE TABLE order_items (
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
  product_id uuid NOT NULL REFERENCES products,
  name text NOT NULL,
  qty integer NOT NULL CHECK (qty > 0),
  price_sen integer NOT NULL,
  donation_sen integer NOT NULL,
  PRIMARY KEY (order_id, product_id)
);

-- Every sum that the gateway reported as received, including duplicates and wrong amounts.
CREATE TABLE payments (
  order_id uuid NOT NULL REFERENCES orders,
  transaction_id text NOT NULL,
  amount_sen bigint NOT NULL,
  received_at timestamptz(3) NOT NULL,
  PRIMARY KEY (order_id, transaction_id)
);

-- The total raised by paid and shipped orders, in one row, so that reading it scans no orders.
CREATE TABLE shop_impact (raised_sen bigint NOT NULL CHECK (raised_sen >= 0));
INSERT INTO shop_impact VALUES (0);

CREATE FUNCTION update_shop_impact() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  change_sen integer :=
    CASE WHEN NEW.status IN ('paid', 'shipped') THEN NEW.donation_sen ELSE 0 END -
    CASE WHEN OLD.status IN ('paid', 'shipped') THEN OLD.donation_sen ELSE 0 END;
BEGIN
  UPDATE shop_impact SET raised_sen = raised_sen + change_sen WHERE change_sen <> 0;
  RETURN NULL;
END $$;

CREATE TRIGGER orders_impact_trigger AFTER INSERT OR UPDATE OF status ON orders
  FOR EACH ROW EXECUTE FUNCTION update_shop_impact();
