from potli.accounts.models import Profile


def format_contact(profile: Profile) -> str:
    return f"{profile.name} ({profile.phone})" if profile.phone else "deleted account"
