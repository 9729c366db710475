set -e
ruff format --check
ruff check
lint-imports
mypy
python manage.py makemigrations --check --dry-run --verbosity 0
