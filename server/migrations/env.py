from alembic import context

from potli.core.database import Base, db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # A migration of a large table can take longer than the limit for requests.
        context.execute("SET LOCAL statement_timeout = 0")
        context.run_migrations()
