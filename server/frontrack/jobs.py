"""The background jobs, which the worker and the dev server both run."""
